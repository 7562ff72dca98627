"""How renters find listings."""
