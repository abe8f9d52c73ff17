"""Push notifications: settings, devices, the outbox and the events that fill it."""
