#!/usr/bin/python3
"""Print the EPSG systems of PROJ's database as JSON, each with positions that PROJ computed. Needs python3-pyproj."""

import json
import math
import re
import sqlite3
import sys
import warnings
from functools import cache

from pyproj import CRS, Geod, Transformer, datadir
from pyproj.exceptions import CRSError, ProjError
from pyproj.transformer import TransformerGroup

warnings.simplefilter("ignore")
database = sqlite3.connect(f"file:{datadir.get_data_dir()}/proj.db?mode=ro", uri=True)

ARC_SECOND_RAD = math.radians(1 / 3600)
SHIFT_TOLERANCE_M = 0.02
WGS84_ELLIPSOID = Geod(ellps="WGS84")
DATUM_ELLIPSOIDS = {"WGS84": "WGS84", "NAD83": "GRS80", "NAD27": "clrk66"}
LOSSLESS_STEPS = {"pipeline", "axisswap", "unitconvert", "push", "pop", "cart", "noop", "longlat"}


def list_aliases(table_name: str, code: int) -> list[str]:
    rows = database.execute(
        "SELECT alt_name FROM alias_name WHERE table_name = ? AND auth_name = 'EPSG' AND code = ?", (table_name, code))
    return [name for (name,) in rows]


def read_helmert_step(step: dict[str, str]) -> list[float]:
    """Return the seven +towgs84 parameters (position vector convention) of a helmert or molobadekas step."""
    x, y, z, rx, ry, rz, s, px, py, pz = (
        float(step.get(key, 0)) for key in ("x", "y", "z", "rx", "ry", "rz", "s", "px", "py", "pz"))
    if step.get("convention") == "coordinate_frame":
        rx, ry, rz = -rx, -ry, -rz
    scale = 1 + s * 1e-6
    x += px - scale * (px + (ry * pz - rz * py) * ARC_SECOND_RAD)
    y += py - scale * (py + (rz * px - rx * pz) * ARC_SECOND_RAD)
    z += pz - scale * (pz + (rx * py - ry * px) * ARC_SECOND_RAD)
    sign = -1 if "inv" in step else 1
    return [sign * value for value in (x, y, z, rx, ry, rz, s)]


def read_towgs84(pipeline: str) -> str | None:
    """Return None for a pipeline that seven constant parameters cannot express."""
    total = [0.0] * 7
    for step_text in pipeline.split(" step "):
        step = dict(token.partition("=")[::2] for token in step_text.split())
        if step.get("proj") in ("helmert", "molobadekas") and "t_epoch" not in step:
            total = [first + second for first, second in zip(total, read_helmert_step(step))]
        elif step.get("proj") not in LOSSLESS_STEPS:
            return None
    return ",".join(f"{round(value, 7) + 0:.12g}" for value in (total if any(total[3:]) else total[:3]))


def get_meridian_deg(crs: CRS) -> float:
    return math.degrees(crs.prime_meridian.longitude * crs.prime_meridian.unit_conversion_factor)


def convert_to_geodetic(crs: CRS, lon: float, lat: float) -> tuple[float, float]:
    """Express Greenwich degrees in the unit and from the prime meridian of `crs`."""
    degrees_per_unit = math.degrees(crs.axis_info[0].unit_conversion_factor)
    return (lon - get_meridian_deg(crs)) / degrees_per_unit, lat / degrees_per_unit


def is_reproduced(geodetic_code: int, towgs84: str, transformer: Transformer) -> bool:
    """Return whether the datum's PROJ string with `towgs84` gives the operation's own result."""
    crs = CRS.from_epsg(geodetic_code)
    lon, lat = list_sample_positions(transformer.area_of_use.bounds)[0]
    expected = transformer.transform(*convert_to_geodetic(crs, lon, lat))
    bound_transformer = Transformer.from_crs(f"{read_definition(crs)} +towgs84={towgs84}", 4326, always_xy=True)
    actual = bound_transformer.transform(lon - get_meridian_deg(crs), lat)
    return WGS84_ELLIPSOID.inv(*expected, *actual)[2] <= SHIFT_TOLERANCE_M


@cache
def list_shifts(geodetic_code: int) -> list[tuple[dict, Transformer]]:
    """Return the operations to WGS 84 that need no grid, in PROJ's order of preference."""
    shifts = []
    for transformer in TransformerGroup(geodetic_code, 4326, always_xy=True).transformers:
        towgs84 = read_towgs84(transformer.definition)
        if towgs84 and transformer.accuracy >= 0 and is_reproduced(geodetic_code, towgs84, transformer):
            name = " + ".join(part for part in transformer.description.split(" + ") if "axis order" not in part)
            shifts.append(({"name": name.replace(" (with axis order normalized for visualization)", ""),
                            "accuracyM": transformer.accuracy, "towgs84": towgs84,
                            "areaName": transformer.area_of_use.name, "bounds": transformer.area_of_use.bounds}, transformer))
    return shifts


def list_sample_positions(bounds: tuple[float, ...]) -> list[tuple[float, float]]:
    west, south, east, north = bounds
    width = east - west if east > west else east - west + 360
    return [((west + width * u + 180) % 360 - 180, south + (north - south) * v)
            for u, v in ((0.5, 0.5), (0.2, 0.85), (0.8, 0.15))]


def read_datum(geodetic_code: int) -> dict:
    crs = CRS.from_epsg(geodetic_code)
    (datum_code,) = database.execute(
        "SELECT datum_code FROM geodetic_crs WHERE auth_name = 'EPSG' AND code = ?", (geodetic_code,)).fetchone()
    wkt = crs.to_wkt("WKT1_ESRI")
    names = [crs.name, crs.datum.name, *re.findall(r'(?:GEOGCS|DATUM)\["([^"]+)"', wkt),
             *list_aliases("geodetic_datum", datum_code)]
    return {"code": geodetic_code, "names": list(dict.fromkeys(names)), "wkt": wkt,
            "shifts": [shift for shift, _ in list_shifts(geodetic_code)]}


def read_definition(crs: CRS) -> str:
    definition = re.sub(r" \+(no_defs|type=crs|wktext|towgs84=\S+)", "", crs.to_proj4())
    return re.sub(r"\+datum=(\w+)", lambda match: f"+ellps={DATUM_ELLIPSOIDS[match[1]]}", definition)


def compute_samples(crs: CRS, geodetic_code: int) -> list[dict]:
    """Return coordinates of the system with their WGS 84 positions under the datum's first shift."""
    geodetic_crs = CRS.from_epsg(geodetic_code)
    projection = Transformer.from_crs(geodetic_crs, crs, always_xy=True)
    shifts = list_shifts(geodetic_code)
    samples = []
    for lon, lat in list_sample_positions(crs.area_of_use.bounds):
        geodetic = convert_to_geodetic(geodetic_crs, lon, lat)
        samples.append({"coordinates": projection.transform(*geodetic, errcheck=True),
                        "position": shifts[0][1].transform(*geodetic) if shifts else (lon, lat)})
    return samples


def read_system(code: int, geodetic_code: int, is_deprecated: bool) -> dict:
    crs = CRS.from_epsg(code)
    return {"code": code, "name": crs.name, "definition": read_definition(crs), "datumCode": geodetic_code,
            "areaName": crs.area_of_use.name, "bounds": crs.area_of_use.bounds, "isDeprecated": is_deprecated,
            "wkt": crs.to_wkt("WKT1_ESRI"), "samples": compute_samples(crs, geodetic_code)}


def main() -> None:
    rows = database.execute("""
        SELECT code, code, deprecated FROM geodetic_crs WHERE auth_name = 'EPSG' AND type = 'geographic 2D'
        UNION ALL SELECT code, geodetic_crs_code, deprecated FROM projected_crs WHERE auth_name = 'EPSG'""").fetchall()
    systems, datums = [], {}
    for code, geodetic_code, deprecated in sorted(rows):
        try:
            if geodetic_code not in datums:
                datums[geodetic_code] = read_datum(geodetic_code)
            systems.append(read_system(code, geodetic_code, bool(deprecated)))
        except (CRSError, ProjError, IndexError, TypeError) as error:
            print(f"EPSG:{code} has no PROJ string or WKT 1: {error}", file=sys.stderr)
    (version,) = database.execute("SELECT value FROM metadata WHERE key = 'EPSG.VERSION'").fetchone()
    json.dump({"version": version, "datums": list(datums.values()), "systems": systems}, sys.stdout)


if __name__ == "__main__":
    main()
