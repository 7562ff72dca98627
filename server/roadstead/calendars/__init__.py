"""iCal import, subscription and export."""
