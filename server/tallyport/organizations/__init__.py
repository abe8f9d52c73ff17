"""Organizations: names, team, invitations, data export and account deletion."""
