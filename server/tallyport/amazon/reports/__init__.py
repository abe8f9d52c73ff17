"""Parsers for the flat-file reports that the sync downloads and sellers upload."""
