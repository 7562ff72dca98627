import pytest
from hypothesis import given
from hypothesis import strategies as st

from roadstead.listings.public_grid import snap_to_grid
from roadstead.places.geometry import calculate_distance_km

points = st.tuples(st.floats(-90, 90), st.floats(-180, 180))


@given(points)
def test_public_point_is_within_800_metres_of_the_exact_point(point):
    assert calculate_distance_km(point, snap_to_grid(*point)) < 0.8


@given(points)
def test_public_point_snaps_to_itself(point):
    public_point = snap_to_grid(*point)

    assert snap_to_grid(*public_point) == public_point


@pytest.mark.parametrize("lat", [0, 25.77, 43.5, 69.65, 78.22, -54.8])
def test_cells_are_one_kilometre_wide_at_every_latitude(lat):
    centres = sorted({snap_to_grid(lat, 10 + step / 1000) for step in range(100)})

    assert calculate_distance_km(centres[0], centres[1]) == pytest.approx(1, abs=0.01)


def test_both_longitudes_of_the_antimeridian_share_a_cell():
    assert snap_to_grid(-16.8, 180) == snap_to_grid(-16.8, -180)
