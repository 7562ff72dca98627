"""Development entry, stand-in adapters and sample data. The product imports none of it."""
