"""Random shifts, and the rows that the parser should return for them."""

from dataclasses import dataclass

ROUTES = ["66", "370", "431", "601", "903", "438X", "461N", "B1", "M30", "N10", "T80", "7"]
AWAY_LOCATIONS = ["Central Stn", "Market St", "Interchange", "City"]


@dataclass(frozen=True)
class Shift:
    duty_number: str
    sign_on: int
    break_start: int
    break_end: int
    sign_off: int
    is_broken: bool
    location: str
    routes: list[str]

    @property
    def paid_minutes(self):
        return self.sign_off - self.sign_on - (self.break_end - self.break_start)


def create_shift(random, duty_number):
    is_broken = random.random() < 0.25
    sign_on = random.randint(270, 450) if is_broken else random.randint(240, 1100)
    break_start = sign_on + random.randint(170, 280)
    break_end = break_start + (random.randint(150, 280) if is_broken else random.randint(30, 60))
    location = "Depot" if is_broken or random.random() < 0.5 else random.choice(AWAY_LOCATIONS)
    sign_off = break_end + random.randint(150, 250)
    routes = random.sample(ROUTES, random.randint(1, 3))
    return Shift(
        duty_number, sign_on, break_start, break_end, sign_off, is_broken, location, routes
    )


def create_duty_numbers(random, count):
    template, numbers = random.choice(
        [("{}", range(1000, 2400)), ("{}", range(100, 999)), ("D{}", range(10, 400))]
    )
    return [template.format(number) for number in sorted(random.sample(numbers, count))]


def create_shifts(random, count=25):
    return [create_shift(random, number) for number in create_duty_numbers(random, count)]


def choose_shift(random, shifts):
    """Return a shift, or None for a day off."""
    return random.choice(shifts) if random.random() < 0.7 else None


def format_clock(minutes):
    return f"{minutes // 60 % 24:02}:{minutes % 60:02}"


def create_expected_row(shift, printed_fields):
    """`printed_fields` holds those of duty, break, location and routes that the layout prints."""
    if shift is None:
        return {"sign_on": None, "sign_off": None, "breaks": [], "routes": [], "duty_number": None}
    meal = {
        "start": format_clock(shift.break_start),
        "end": format_clock(shift.break_end),
        "outside_depot": "location" in printed_fields and shift.location != "Depot",
    }
    return {
        "sign_on": format_clock(shift.sign_on),
        "sign_off": format_clock(shift.sign_off),
        "breaks": [meal] if "break" in printed_fields else [],
        "routes": shift.routes if "routes" in printed_fields else [],
        "duty_number": shift.duty_number if "duty" in printed_fields else None,
    }
