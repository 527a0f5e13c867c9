"""The layouts. Each returns its documents, as lists of sections, and the expected result."""

from datetime import date, timedelta

from tests.rosters.generator.rendering import Section
from tests.rosters.generator.shifts import (
    choose_shift,
    create_duty_numbers,
    create_expected_row,
    create_shift,
    create_shifts,
)
from tests.rosters.generator.wording import DRIVER_NAMES

FLAGGED_ROW = {"needs_review": True}


def choose_fields(random, **probabilities):
    return {name for name, probability in probabilities.items() if random.random() < probability}


class ShiftColumns:
    """A random set and order of columns that print one shift."""

    def __init__(self, random, wording, fields, forms=("range", "split", "pieces", "times")):
        self.wording = wording
        self.fields = fields if "break" in fields else fields - {"location"}
        form = random.choice(forms)
        meal = {"range": ["break"], "times": ["break"], "split": ["break_on", "break_off"]}
        meal = meal.get(form, []) if "break" in fields else []
        meal += ["location"] if "location" in self.fields else []
        if form == "pieces" and "break" in fields:
            times = ["on_1", "off_1", "on_2", "off_2", *meal]
        elif form == "times":
            times = ["times", *meal]
        else:
            times = random.choice([["on", *meal, "off"], ["on", "off", *meal]])
        extras = [name for name in ("routes", "hours", "bus") if name in fields]
        random.shuffle(extras)
        self.keys = ["duty"] * ("duty" in fields) + times + extras
        self.code_key = random.choice([self.keys[0], times[0]])

    def get_titles(self):
        titles = self.wording.titles
        meal = titles["break"].split()[0]
        titles = titles | {"break_on": f"{meal} Start", "break_off": f"{meal} End"}
        titles |= {f"{key}_{n}": f"{titles[key]} {n}" for key in ("on", "off") for n in (1, 2)}
        return [titles[key] for key in self.keys]

    def print_shift(self, shift):
        """Return the cells and the expected row."""
        wording = self.wording
        expected = create_expected_row(shift, self.fields)
        if shift is None:
            code = wording.choose_day_off_code()
            return [code if key == self.code_key else "" for key in self.keys], expected
        sign_on, sign_off, is_damaged = wording.format_shift_times(shift)
        cells = {
            "duty": shift.duty_number,
            "times": sign_on + wording.range_separator + sign_off,
            "break": wording.format_range(shift.break_start, shift.break_end),
            "location": shift.location,
            "routes": wording.route_separator.join(shift.routes),
            "hours": wording.format_hours(shift.paid_minutes),
            "bus": "Rigid",
        }
        cells["on"] = cells["on_1"] = sign_on
        cells["off"] = cells["off_2"] = sign_off
        cells["break_on"] = cells["off_1"] = wording.format_time(shift.break_start)
        cells["break_off"] = cells["on_2"] = wording.format_time(shift.break_end)
        return [cells[key] for key in self.keys], FLAGGED_ROW if is_damaged else expected


class RotatingRoster:
    """The lines of a roster, and the result that accumulates as a layout prints them."""

    def __init__(self, random, wording, fortnight_probability=0.2):
        self.random, self.wording = random, wording
        self.first_weekday = random.choice([0, 0, 6, 6, random.randrange(7)])
        self.day_count = 14 if random.random() < fortnight_probability else 7
        self.weekdays = [(self.first_weekday + index) % 7 for index in range(self.day_count)]
        first_numbers = random.choice([[1], [1], [201], [1, 101], [1, 1]])
        self.rotations = [
            [str(first + index) for index in range(random.randint(2, 12))]
            for first in first_numbers
        ]
        self.expected = {
            "kind": "rotating",
            "first_weekday": self.first_weekday,
            "days_per_line": self.day_count,
            "rows": [],
        }

    def get_heading(self, rotation_index):
        return f"Rotation {'AB'[rotation_index]}" if len(self.rotations) > 1 else None

    def expect_row(self, rotation_index, label, day_index, row):
        key = {"rotation_index": rotation_index, "line_label": label, "day_index": day_index}
        self.expected["rows"].append(key | row)

    def build_grid(self, print_day, sub_titles=None):
        """`print_day` takes a weekday, and returns that day's cells and expected row."""
        titles = self.wording.titles
        fields = choose_fields(self.random, name=0.3, hours=0.5, dates=0.2, totals=0.2)
        leading = [titles["line"]] + [titles["name"]] * ("name" in fields)
        trailing = [titles["hours"]] * ("hours" in fields)
        day_titles = [self.wording.weekdays[weekday] for weekday in self.weekdays]
        if "dates" in fields:
            first_date = date(2027, 2, 1 + self.first_weekday)
            day_titles = [
                f"{title}\n{first_date + timedelta(index):%d/%m}"
                for index, title in enumerate(day_titles)
            ]
        header, merges = [leading + day_titles + trailing], []
        if sub_titles:
            size = len(sub_titles)
            tier = [text for title in day_titles for text in [title] + [""] * (size - 1)]
            header = [
                [""] * len(leading) + tier + [""] * len(trailing),
                leading + sub_titles * self.day_count + trailing,
            ]
            starts = range(len(leading), len(leading) + len(tier), size)
            merges = [((start, 0), (start + size - 1, 0)) for start in starts]
        sections = []
        for rotation_index, labels in enumerate(self.rotations):
            rows = []
            for label in labels:
                rows.append([label] + [self.random.choice(DRIVER_NAMES)] * ("name" in fields))
                for day_index, weekday in enumerate(self.weekdays):
                    cells, row = print_day(weekday)
                    rows[-1] += cells
                    self.expect_row(rotation_index, label, day_index, row)
                rows[-1] += [self.wording.format_hours(2280)] * len(trailing)
            if "totals" in fields:
                rows.append(["Total"] + [self.wording.format_hours(1365)] * (len(rows[0]) - 1))
            sections.append(Section(self.get_heading(rotation_index), header, rows, merges))
        return sections


def choose_row_fields(random):
    probabilities = {"duty": 0.8, "break": 0.8, "location": 0.5, "routes": 0.7, "hours": 0.6}
    return choose_fields(random, bus=0.2, **probabilities)


def build_rows(random, wording):
    roster = RotatingRoster(random, wording)
    columns = ShiftColumns(random, wording, choose_row_fields(random))
    shifts = create_shifts(random)
    label_form = random.choice(["repeated", "repeated", "once", "merged"])
    fields = choose_fields(random, name=0.2, totals=0.25)
    name_count = int("name" in fields)
    titles = wording.titles
    header = [
        [titles["line"], *[titles["name"]] * name_count, titles["day"], *columns.get_titles()]
    ]
    sections = []
    for rotation_index, labels in enumerate(roster.rotations):
        rows, merges = [], []
        for label in labels:
            name = random.choice(DRIVER_NAMES)
            if label_form == "merged" and roster.day_count == 7:
                merges.append(((0, len(rows) + 1), (0, len(rows) + roster.day_count)))
            for day_index, weekday in enumerate(roster.weekdays):
                cells, row = columns.print_shift(choose_shift(random, shifts))
                leading = [label] + [name] * name_count
                if day_index and label_form != "repeated":
                    leading = [""] * len(leading)
                rows.append([*leading, wording.weekdays[weekday], *cells])
                roster.expect_row(rotation_index, label, day_index, row)
            if "totals" in fields:
                rows.append(["", "Total", *[""] * (len(header[0]) - 3), wording.format_hours(2280)])
        sections.append(Section(roster.get_heading(rotation_index), header, rows, merges))
    return [sections], roster.expected


def build_grid(random, wording):
    roster = RotatingRoster(random, wording)
    shifts = create_shifts(random)
    fields = choose_row_fields(random) - choose_fields(random, duty=0.5, hours=0.6, location=0.6)
    fields -= set() if "break" in fields else {"location"}
    duty_template = random.choice(["{}", "Duty {}"])
    hours_template = random.choice(["({})", "{} hrs", "Paid {}"])

    def print_day(weekday):
        shift = choose_shift(random, shifts)
        expected = create_expected_row(shift, fields)
        if shift is None:
            return [wording.choose_day_off_code()], expected
        sign_on, sign_off, is_damaged = wording.format_shift_times(shift)
        separator = wording.range_separator
        lines = [duty_template.format(shift.duty_number)] * ("duty" in fields)
        if "break" in fields and shift.is_broken:
            lines.append(sign_on + separator + wording.format_time(shift.break_start))
            lines.append(wording.format_time(shift.break_end) + separator + sign_off)
        else:
            lines.append(sign_on + separator + sign_off)
            meal = (
                f"{wording.meal_label} {wording.format_range(shift.break_start, shift.break_end)}"
            )
            lines += [meal + f" @ {shift.location}" * ("location" in fields)] * ("break" in fields)
        if "routes" in fields:
            lines.append(f"{wording.route_label} {wording.route_separator.join(shift.routes)}")
        if "hours" in fields:
            lines.append(hours_template.format(wording.format_hours(shift.paid_minutes)))
        return ["\n".join(lines)], FLAGGED_ROW if is_damaged else expected

    return [roster.build_grid(print_day)], roster.expected


def build_sub_columns(random, wording):
    roster = RotatingRoster(random, wording, fortnight_probability=0.1)
    shifts = create_shifts(random)
    columns = ShiftColumns(random, wording, choose_fields(random, duty=0.6, hours=0.2), ["range"])
    sections = roster.build_grid(
        lambda weekday: columns.print_shift(choose_shift(random, shifts)), columns.get_titles()
    )
    return [sections], roster.expected


def build_duty_lookup(random, wording):
    roster = RotatingRoster(random, wording)
    columns = ShiftColumns(random, wording, choose_row_fields(random) | {"duty"})
    numbers = create_duty_numbers(random, random.randint(5, 40))
    weekday_heading = random.choice(["Weekday duties", "Monday to Friday", "Mon-Fri shifts"])
    day_types = random.choice(
        [
            {None: range(7)},
            {weekday_heading: range(5), "Saturday duties": [5], "Sunday & public holidays": [6]},
        ]
    )
    duty_sections, rows_by_weekday = [], {}
    for heading, weekdays in day_types.items():
        printed = [columns.print_shift(create_shift(random, number)) for number in numbers]
        duty_sections.append(
            Section(heading, [columns.get_titles()], [cells for cells, _ in printed])
        )
        rows = {number: row for number, (_, row) in zip(numbers, printed, strict=True)}
        rows_by_weekday |= dict.fromkeys(weekdays, rows)

    def print_day(weekday):
        number = choose_shift(random, numbers)
        if number is None:
            return [wording.choose_day_off_code()], create_expected_row(None, set())
        return [number], rows_by_weekday[weekday][number]

    grid = roster.build_grid(print_day)
    separate_files = [[section] for section in duty_sections]
    documents = random.choice(
        [[grid + duty_sections], [grid, duty_sections], [*separate_files, grid]]
    )
    return documents, roster.expected


def build_dated(random, wording):
    columns = ShiftColumns(random, wording, choose_row_fields(random))
    shifts = create_shifts(random)
    first_date = date(2027, 1, 1) + timedelta(random.randrange(365))
    has_day_column = "%a" not in wording.date_format.lower() and random.random() < 0.6
    header = [wording.titles["day"]] * has_day_column + [wording.titles["date"]]
    rows, expected_rows = [], []
    for day in (first_date + timedelta(index) for index in range(random.choice([7, 14, 28, 56]))):
        cells, row = columns.print_shift(choose_shift(random, shifts))
        weekday = [wording.weekdays[day.weekday()]] * has_day_column
        rows.append([*weekday, day.strftime(wording.date_format), *cells])
        expected_rows.append({"date": day.isoformat()} | row)
    heading = f"Driver: {random.choice(DRIVER_NAMES)}"
    section = Section(heading, [header + columns.get_titles()], rows)
    return [[section]], {"kind": "dated", "rows": expected_rows}


LAYOUTS = {
    "rows": build_rows,
    "grid": build_grid,
    "sub_columns": build_sub_columns,
    "duty_lookup": build_duty_lookup,
    "dated": build_dated,
}
