"""Collects the `ROW_ACCESS` list of every module in this package."""

from importlib import import_module
from pkgutil import iter_modules

ROW_ACCESS = [
    access
    for module in iter_modules(__path__)
    for access in import_module(f"{__name__}.{module.name}").ROW_ACCESS
]
