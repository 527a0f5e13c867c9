"""Imports every feature's models modules, so that `Base.metadata` holds the whole schema."""

from importlib import import_module
from pathlib import Path

for module_path in sorted(Path(__file__).parent.glob("*/*models.py")):
    import_module(f"dutyline.{module_path.parent.name}.{module_path.stem}")
