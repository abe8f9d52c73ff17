"""Reading and writing of tables as Amazon, spreadsheets and people save them."""
