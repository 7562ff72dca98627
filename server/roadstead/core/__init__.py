"""Settings, database access, errors and other parts that know no feature."""
