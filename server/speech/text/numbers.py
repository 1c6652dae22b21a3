"""The ways that people say numerals. Each function returns readings, the preferred one first.

A reading is a string of space-separated words, in which "|" separates interchangeable words.
"""

import re

from num2words import num2words

CURRENCIES = {"$": "dollar", "€": "euro", "£": "pound"}
FRACTIONS = {
    "1/2": ["one half", "a half", "half"],
    "1/3": ["one|a third"],
    "2/3": ["two thirds"],
    "1/4": ["one|a quarter"],
    "3/4": ["three quarters"],
    "24/7": ["twenty four seven"],
}
MAX_CARDINAL_DIGITS = 12


def spell_integer(value: int, *, form: str = "cardinal", keeps_and: bool = False) -> str:
    words = re.findall("[a-z]+", num2words(value, to=form))
    return " ".join(word for word in words if keeps_and or word != "and")


def read_digits(digits: str) -> list[str]:
    names = ["zero|oh" if digit == "0" else spell_integer(int(digit)) for digit in digits]
    reading = " ".join(names)
    return [reading, re.sub(r"(?<!\S)(\S+) \1(?!\S)", r"double \1", reading)]


def read_cardinal(numeral: str) -> list[str]:
    whole, _, fraction = numeral.replace(",", "").partition(".")
    if len(whole) > MAX_CARDINAL_DIGITS:
        return read_digits(whole + fraction)
    value = int(whole)
    readings = [spell_integer(value), spell_integer(value, keeps_and=True)]
    readings = [re.sub(r"^one (?=hundred|thousand|million)", "one|a ", item) for item in readings]
    if 1100 <= value < 10_000 and value % 100 == 0 and value % 1000:
        readings.append(f"{spell_integer(value // 100)} hundred")
    if not fraction:
        return readings
    decimals = f"point {read_digits(fraction)[0]}"
    readings = [f"{reading} {decimals}" for reading in readings]
    if value == 0:
        readings.append(decimals)
    elif fraction == "5":
        readings.append(f"{spell_integer(value)} and a half")
    return readings


def read_ordinal(value: int) -> list[str]:
    return [spell_integer(value, form="ordinal")]


def read_pairs(digits: str) -> list[str]:
    """Read three or four digits like a year or a room: "nineteen oh five", "three twelve"."""
    high, low = divmod(int(digits), 100)
    return [f"{spell_integer(high)} {_spell_low_pair(low) if low else 'hundred'}"]


def read_integer(digits: str, *, is_identifier: bool) -> list[str]:
    """Read an unpunctuated numeral, which may be a quantity, a year or an identifier."""
    if len(digits) > 1 and digits.startswith("0"):
        return read_digits(digits)
    cardinal = read_cardinal(digits)
    if len(digits) < 3:
        return cardinal
    pairs = read_pairs(digits) if len(digits) <= 4 and int(digits) % 1000 else []
    if is_identifier or len(digits) > 4:
        return read_digits(digits) + pairs + cardinal
    if 1900 <= int(digits) < 2000 or 2010 <= int(digits) < 2100:
        return pairs + cardinal
    return cardinal + pairs + read_digits(digits)


def read_time(hour: int, minute: int, *, has_meridiem: bool) -> list[str]:
    hour_name = spell_integer(hour)
    if minute == 0:
        readings = [f"{hour_name} o'clock", hour_name]
        return readings[::-1] if has_meridiem else readings
    readings = [f"{hour_name} {_spell_low_pair(minute)}"]
    if minute == 15:
        readings += [f"quarter past {hour_name}", f"a quarter past|after {hour_name}"]
    elif minute == 30:
        readings.append(f"half past {hour_name}")
    elif minute == 45:
        next_hour = spell_integer(hour % 12 + 1)
        readings += [f"quarter to {next_hour}", f"a quarter to {next_hour}"]
    return readings


def read_price(symbol: str, numeral: str, *, is_attributive: bool) -> list[str]:
    """`is_attributive` prefers the singular unit, as in "a fifty dollar fee"."""
    whole, _, cents = numeral.partition(".")
    singular = CURRENCIES[symbol]
    unit = (
        f"{singular}|{singular}s" if is_attributive or whole == "1" else f"{singular}s|{singular}"
    )
    if cents and len(cents) != 2:
        return [f"{amount} {unit}" for amount in read_cardinal(numeral)]
    amounts = read_cardinal(whole)
    if not cents or cents == "00":
        return [f"{amount} {unit}" for amount in amounts]
    cent_count = spell_integer(int(cents))
    if whole == "0":
        return [f"{cent_count} cents"]
    endings = [
        f"{unit} and {cent_count} cents",
        f"{unit} {cent_count} cents",
        f"{unit} {cent_count}",
        _spell_low_pair(int(cents)),
    ]
    return [f"{amount} {ending}" for amount in amounts for ending in endings]


def read_phone_number(groups: list[str]) -> list[str]:
    readings_by_group = [read_digits(group) for group in groups]
    readings = [" ".join(variant) for variant in zip(*readings_by_group, strict=True)]
    return [*readings, readings[0].replace("eight zero|oh zero|oh", "eight hundred")]


def _spell_low_pair(value: int) -> str:
    return f"oh {spell_integer(value)}" if value < 10 else spell_integer(value)
