"""SQLAlchemy tables, one module per aggregate."""

import importlib
import pkgutil

# Foreign keys name their tables as strings, so every table must be registered before any is used.
for module in pkgutil.iter_modules(__path__):
    importlib.import_module(f"{__name__}.{module.name}")
