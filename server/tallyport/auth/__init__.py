"""Sign-in by mailed code, sessions, and the access rule of every private route."""
