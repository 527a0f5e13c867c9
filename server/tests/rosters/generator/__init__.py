"""Generates roster PDFs, with their expected parse results, from a seed."""

from dataclasses import dataclass
from random import Random

from tests.rosters.generator.layouts import LAYOUTS
from tests.rosters.generator.rendering import choose_style, render_document
from tests.rosters.generator.wording import Wording


@dataclass
class GeneratedRoster:
    documents: list[bytes]
    expected: dict


def generate_roster(layout_name, seed, damage_rate=0.0, render=render_document):
    """`damage_rate` is the share of shifts with a misprinted, missing or struck-through time."""
    random = Random(f"{layout_name}-{seed}")
    documents, expected = LAYOUTS[layout_name](random, Wording(random, damage_rate))
    style = choose_style(random)
    return GeneratedRoster([render(sections, style) for sections in documents], expected)
