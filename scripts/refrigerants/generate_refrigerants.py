"""Combines definitions.csv with CoolProp's saturation curves into the JSON file that the app bundles.

Usage: python scripts/refrigerants/generate_refrigerants.py (see docs/refrigerants.md).
"""

import csv
import json
import math
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

from CoolProp import CoolProp

# CoolProp 8 has R-1234yf pair parameters that move R-454C 1.4 K away from the manufacturers' charts.
REQUIRED_COOLPROP_VERSION = "7.1.0"

SCRIPT_DIRECTORY = Path(__file__).resolve().parent
DEFINITIONS_PATH = SCRIPT_DIRECTORY / "definitions.csv"
OUTPUT_PATH = SCRIPT_DIRECTORY.parents[1] / "src/services/refrigerants/data/refrigerants.json"

MIN_TEMPERATURE_C = -60
MAX_TEMPERATURE_C = 90
GLIDE_DEW_TEMPERATURE_C = 5
ZERO_CELSIUS_K = 273.15
BUBBLE_QUALITY = 0
DEW_QUALITY = 1

CONTINUATION_STEPS_PER_K = 4
MAX_PRESSURE_RATIO_PER_STEP = 1.03
MIN_PHASE_DENSITY_RATIO = 1.05

# Every other fluid's CoolProp name is its id without the hyphen.
COOLPROP_NAMES = {
    "R-227ea": "R227EA",
    "R-290": "n-Propane",
    "R-600": "n-Butane",
    "R-600a": "IsoButane",
    "R-601a": "Isopentane",
    "R-717": "Ammonia",
    "R-744": "CarbonDioxide",
}

# Absolute pressure in kPa by temperature in °C, in ascending order.
SaturationCurve = dict[float, float]
# Mass percentage by component id.
Composition = dict[str, float]


class CriticalPoint(NamedTuple):
    temperature_c: float
    pressure_kpa: float


@dataclass(frozen=True)
class BinaryPair:
    """Mixing parameters in CoolProp's notation. Swapping the two fluids would invert betaT and betaV."""

    fluids: tuple[str, str]
    reducing_parameters: dict[str, float]
    departure_terms: dict[str, list[float]] | None = None


@dataclass(frozen=True)
class PhaseEquilibrium:
    pressure_pa: float
    liquid_molar_density: float
    vapor_molar_density: float
    liquid_mole_fractions: list[float]
    vapor_mole_fractions: list[float]


MISSING_BINARY_PAIRS = [
    # Bell, J. Phys. Chem. Ref. Data (2022).
    BinaryPair(
        ("R1234yf", "R1234ze(E)"),
        {"betaT": 0.998886, "gammaT": 0.999309, "betaV": 0.999302, "gammaV": 0.99859},
        {"n": [0.072640, -0.024746], "t": [0.012645, 3.992829], "d": [1, 2], "l": [1, 2]},
    ),
    BinaryPair(
        ("R134a", "R1234ze(E)"),
        {"betaT": 0.998593, "gammaT": 0.992009, "betaV": 0.998995, "gammaV": 0.998621},
        {"n": [0.068889, -0.004831], "t": [3.184446, 2.034344], "d": [1, 2], "l": [1, 2]},
    ),
    # Bell, J. Phys. Chem. Ref. Data (2023).
    BinaryPair(
        ("R1234ze(E)", "R227EA"),
        {"betaT": 1.001247, "gammaT": 0.98918, "betaV": 0.99929, "gammaV": 1.001581},
        {
            "n": [-0.057178, 0.031318, -0.027496],
            "t": [1.290298, 0.038796, 2.640532],
            "d": [1, 2, 3],
            "l": [1, 1, 1],
        },
    ),
    # Bell, J. Chem. Eng. Data (2025).
    BinaryPair(
        ("R125", "R1234ze(E)"), {"betaT": 0.994388, "gammaT": 1.00124, "betaV": 1.028287, "gammaV": 0.999334}
    ),
    # Estimates for the 0.6 % of isopentane in R-438A: the n-butane parameters of Bell and Lemmon (2016).
    BinaryPair(("Isopentane", "R32"), {"betaT": 0.98166, "gammaT": 0.8699, "betaV": 1.0, "gammaV": 1.0}),
    BinaryPair(("Isopentane", "R125"), {"betaT": 0.99482, "gammaT": 0.90412, "betaV": 1.0, "gammaV": 1.0}),
    BinaryPair(("Isopentane", "R134a"), {"betaT": 1.00409, "gammaT": 0.89057, "betaV": 1.0, "gammaV": 1.0}),
]


def register_binary_pair(pair: BinaryPair) -> None:
    first_fluid, second_fluid = pair.fluids
    function_name = f"{first_fluid}-{second_fluid}"
    if pair.departure_terms:
        function = {"Name": function_name, "aliases": [], "type": "Exponential", "BibTeX": ""}
        CoolProp.set_departure_functions(json.dumps([{**function, **pair.departure_terms}]))
    interaction = {
        "Name1": first_fluid,
        "Name2": second_fluid,
        "CAS1": CoolProp.get_fluid_param_string(first_fluid, "CAS"),
        "CAS2": CoolProp.get_fluid_param_string(second_fluid, "CAS"),
        "F": 1.0 if pair.departure_terms else 0.0,
        "function": function_name,
        "BibTeX": "",
    }
    CoolProp.set_interaction_parameters(json.dumps([{**interaction, **pair.reducing_parameters}]))


def configure_coolprop() -> None:
    version = CoolProp.get_global_param_string("version")
    if version != REQUIRED_COOLPROP_VERSION:
        raise SystemExit(f"CoolProp version must be {REQUIRED_COOLPROP_VERSION}, received {version}")
    # CoolProp loads its built-in pairs only while its pair library is empty, so a mixture must exist first.
    CoolProp.AbstractState("HEOS", "R32&R125")
    for pair in MISSING_BINARY_PAIRS:
        register_binary_pair(pair)


def get_coolprop_name(refrigerant_id: str) -> str:
    return COOLPROP_NAMES.get(refrigerant_id, refrigerant_id.replace("-", ""))


def round_to_kpa(pressure_pa: float) -> float:
    """Keeps five significant digits, because R-123 is below 1 kPa at the start of its table."""
    return float(f"{pressure_pa / 1000:.5g}")


def round_to_celsius(temperature_k: float) -> float:
    return round(temperature_k - ZERO_CELSIUS_K, 3)


def calculate_pure_critical_point(fluid: str) -> CriticalPoint:
    return CriticalPoint(
        round_to_celsius(CoolProp.PropsSI("Tcrit", fluid)), round_to_kpa(CoolProp.PropsSI("pcrit", fluid))
    )


def calculate_pure_curve(fluid: str) -> SaturationCurve:
    # CoolProp extrapolates a liquid curve below the triple point, where carbon dioxide is solid.
    is_carbon_dioxide = fluid == COOLPROP_NAMES["R-744"]
    first_c = round_to_celsius(CoolProp.PropsSI("Ttriple", fluid)) if is_carbon_dioxide else MIN_TEMPERATURE_C
    critical_point = calculate_pure_critical_point(fluid)
    curve = {
        temperature_c: round_to_kpa(CoolProp.PropsSI("P", "T", temperature_c + ZERO_CELSIUS_K, "Q", 0, fluid))
        for temperature_c in [first_c, *range(math.floor(first_c) + 1, MAX_TEMPERATURE_C + 1)]
        if temperature_c < critical_point.temperature_c
    }
    if critical_point.temperature_c <= MAX_TEMPERATURE_C:
        curve[critical_point.temperature_c] = critical_point.pressure_kpa
    return curve


def extrapolate_value(previous: float, latest: float) -> float:
    return latest * latest / previous


def extrapolate_fractions(previous: list[float], latest: list[float]) -> list[float]:
    fractions = list(map(extrapolate_value, previous, latest))
    return [fraction / sum(fractions) for fraction in fractions]


def solve_equilibrium(
    state: CoolProp.AbstractState, quality: int, temperature_k: float, history: list[PhaseEquilibrium]
) -> PhaseEquilibrium:
    """Starts from the last two solutions: the default solver fails at ordinary condensing temperatures."""
    if len(history) < 2:
        state.update(CoolProp.QT_INPUTS, quality, temperature_k)
    else:
        previous, latest = history[-2:]
        guesses = CoolProp.PyGuessesStructure()
        guesses.T = temperature_k
        guesses.p = extrapolate_value(previous.pressure_pa, latest.pressure_pa)
        guesses.rhomolar_liq = extrapolate_value(previous.liquid_molar_density, latest.liquid_molar_density)
        guesses.rhomolar_vap = extrapolate_value(previous.vapor_molar_density, latest.vapor_molar_density)
        guesses.x = extrapolate_fractions(previous.liquid_mole_fractions, latest.liquid_mole_fractions)
        guesses.y = extrapolate_fractions(previous.vapor_mole_fractions, latest.vapor_mole_fractions)
        state.update_with_guesses(CoolProp.QT_INPUTS, quality, temperature_k, guesses)
    return PhaseEquilibrium(
        state.p(),
        state.saturated_liquid_keyed_output(CoolProp.iDmolar),
        state.saturated_vapor_keyed_output(CoolProp.iDmolar),
        state.mole_fractions_liquid(),
        state.mole_fractions_vapor(),
    )


def is_on_curve(equilibrium: PhaseEquilibrium, previous: PhaseEquilibrium) -> bool:
    """Near the critical point the solver jumps, or returns one phase twice, without raising an error."""
    pressure_ratio = equilibrium.pressure_pa / previous.pressure_pa
    density_ratio = equilibrium.liquid_molar_density / equilibrium.vapor_molar_density
    return 1 < pressure_ratio < MAX_PRESSURE_RATIO_PER_STEP and density_ratio > MIN_PHASE_DENSITY_RATIO


def calculate_blend_curve(composition: Composition, quality: int) -> SaturationCurve:
    """Returns whole degrees from MIN_TEMPERATURE_C up to MAX_TEMPERATURE_C or the critical region."""
    state = CoolProp.AbstractState("HEOS", "&".join(map(get_coolprop_name, composition)))
    state.set_mass_fractions([mass_percent / 100 for mass_percent in composition.values()])
    curve: SaturationCurve = {}
    history: list[PhaseEquilibrium] = []
    for step_index in range((MAX_TEMPERATURE_C - MIN_TEMPERATURE_C) * CONTINUATION_STEPS_PER_K + 1):
        temperature_c = MIN_TEMPERATURE_C + step_index / CONTINUATION_STEPS_PER_K
        try:
            equilibrium = solve_equilibrium(state, quality, temperature_c + ZERO_CELSIUS_K, history)
        except ValueError:
            break  # No two-phase solution exists above the critical point.
        if history and not is_on_curve(equilibrium, history[-1]):
            break
        history.append(equilibrium)
        if temperature_c.is_integer():
            curve[int(temperature_c)] = round_to_kpa(equilibrium.pressure_pa)
    return curve


def calculate_glide_k(bubble_curve: SaturationCurve, dew_curve: SaturationCurve) -> float:
    """Returns dew minus bubble temperature at the dew pressure of GLIDE_DEW_TEMPERATURE_C."""
    pressure_kpa = dew_curve[GLIDE_DEW_TEMPERATURE_C]
    lower_c = max(temperature_c for temperature_c in bubble_curve if bubble_curve[temperature_c] <= pressure_kpa)
    lower_kpa, upper_kpa = bubble_curve[lower_c], bubble_curve[lower_c + 1]
    bubble_c = lower_c + (pressure_kpa - lower_kpa) / (upper_kpa - lower_kpa)
    return round(GLIDE_DEW_TEMPERATURE_C - bubble_c, 2)


def parse_composition(text: str) -> Composition:
    """Parses "R-32:50 R-125:50". A pure fluid has an empty composition."""
    components = (component.split(":") for component in text.split())
    return {component_id: float(mass_percent) for component_id, mass_percent in components}


def parse_blend_critical_point(definition: dict[str, str]) -> CriticalPoint | None:
    """Reads the listed value, because CoolProp's critical point search stalls on five-component blends."""
    if not definition["blend_critical_c"]:
        return None
    return CriticalPoint(float(definition["blend_critical_c"]), float(definition["blend_critical_kpa"]))


def build_refrigerant(definition: dict[str, str]) -> dict[str, object]:
    """Returns the `Refrigerant` of src/services/refrigerants/refrigerants.ts for one CSV row."""
    composition = parse_composition(definition["composition"])
    if composition:
        bubble_curve = calculate_blend_curve(composition, BUBBLE_QUALITY)
        dew_curve = calculate_blend_curve(composition, DEW_QUALITY)
        critical_point = parse_blend_critical_point(definition)
    else:
        fluid = get_coolprop_name(definition["id"])
        bubble_curve = dew_curve = calculate_pure_curve(fluid)
        critical_point = calculate_pure_critical_point(fluid)
    temperatures_c = sorted(bubble_curve.keys() & dew_curve.keys())

    refrigerant: dict[str, object] = {
        "id": definition["id"],
        "safetyClass": definition["safety_class"],
        "composition": [
            {"id": component_id, "massPercent": mass_percent}
            for component_id, mass_percent in composition.items()
        ],
        "glideK": calculate_glide_k(bubble_curve, dew_curve),
        "gwp": float(definition["gwp"]),
        "gwpBasis": definition["gwp_basis"],
        "odp": float(definition["odp"]),
        "oils": definition["oils"].split(),
        "alternativeOils": definition["alternative_oils"].split(),
    }
    if critical_point:
        refrigerant["criticalPoint"] = {
            "temperatureC": critical_point.temperature_c,
            "pressureKPaAbsolute": critical_point.pressure_kpa,
        }
    if definition["id"] == "R-744":
        triple_point_kpa = bubble_curve[temperatures_c[0]]
        refrigerant["dryIceBandKPaAbsolute"] = {"min": 0, "max": round(triple_point_kpa)}
    refrigerant["ptTable"] = {
        "temperaturesC": temperatures_c,
        "pressuresKPaAbsolute": {
            "bubble": [bubble_curve[temperature_c] for temperature_c in temperatures_c],
            "dew": [dew_curve[temperature_c] for temperature_c in temperatures_c],
        },
    }
    return refrigerant


def main() -> None:
    configure_coolprop()
    with DEFINITIONS_PATH.open(encoding="utf-8", newline="") as definitions_file:
        refrigerants = [build_refrigerant(definition) for definition in csv.DictReader(definitions_file)]
    # One refrigerant a line keeps the file small and shows in a diff which ones changed.
    lines = [json.dumps(refrigerant, separators=(",", ":")) for refrigerant in refrigerants]
    OUTPUT_PATH.write_text("[\n" + ",\n".join(lines) + "\n]\n", encoding="utf-8")
    print(f"Wrote {len(refrigerants)} refrigerants to {OUTPUT_PATH}")


if __name__ == "__main__":
    main()
