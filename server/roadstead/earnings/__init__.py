"""The ledger, balances, payouts and statements."""
