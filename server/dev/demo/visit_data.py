from typing import NamedTuple


class VisitData(NamedTuple):
    day_offset: int
    note: str
    photo_names: tuple[str, ...] = ()
    # The distance from the site pin, or None for a visit without a location fix.
    distance_m: int | None = 25
    show_to_client: bool = True


BANER_VISITS = (
    VisitData(-292, "Line-out checked against the survey. The neem tree stays."),
    VisitData(-271, "Footings cast. Cubes sent for testing."),
    VisitData(-250, "Plinth beams done and backfilled.", distance_m=None),
    VisitData(-228, "First floor slab cast. Curing for 14 days.", ("concrete-frame",)),
    VisitData(-207, "Roof slab reinforcement checked with the engineer."),
    VisitData(-186, "Ground floor brickwork is at sill level.", ("brickwork",)),
    VisitData(-172, "Window openings measured for the fabricator."),
    VisitData(-151, "Terrace ponding test held for 72 hours. No damp below."),
    VisitData(-130, "Switch positions marked with Anjali, room by room."),
    VisitData(-112, "Plumbing lines pressure tested at 10 bar."),
    VisitData(-95, "Chose the kitchen marble at the stone yard.", ("swatch-marble",), distance_m=8400),
    VisitData(-81, "Ceiling framing is level. Boards can go up.", ("ceiling-framing",)),
    VisitData(-66, "Oak flooring delivered and left to acclimatise."),
    VisitData(-52, "Stair treads fitted. The handrail needs one more coat of oil.", ("staircase",)),
    VisitData(-40, "Limewash samples are up. The warmer one suits the west light.", ("swatch-limewash",)),
    VisitData(-28, "Wardrobe and kitchen carcasses are on site.", ("joinery", "swatch-veneer")),
    VisitData(-21, "Main bathroom complete, apart from three hollow tiles.", ("bathroom", "swatch-tile")),
    VisitData(-13, "Headboard panelling finished. Bedside lamps wired.", ("bedroom", "swatch-linen")),
    VisitData(
        -7, "Carpenter is four days behind. Agreed on two more hands from Monday.", show_to_client=False
    ),
    VisitData(-3, "Soffit battens complete on the east side. Scaffolding is down.", ("facade",)),
    VisitData(
        0,
        "Living room is ready for a walk-through. Island top fixed; check the hob cut-out.",
        ("living-room", "kitchen", "staircase"),
    ),
)

LAKEVIEW_VISITS = (
    VisitData(-184, "Measured the flat. The beam over the dining area is lower than drawn.", distance_m=None),
    VisitData(-141, "Kitchen wall removed and debris cleared."),
    VisitData(-118, "New conduits chased in. Society allows noisy work until 5 pm."),
    VisitData(-88, "Floor tiles laid in the living room and passage."),
    VisitData(-74, "False ceiling framed around the air conditioner.", ("ceiling-framing",)),
    VisitData(-58, "First coat of paint done in both bedrooms."),
    VisitData(-45, "Compared veneer lots at the supplier.", ("swatch-veneer",), distance_m=6200),
    VisitData(-24, "Storage wall assembled. Shutters wait for the veneer.", ("joinery",)),
    VisitData(-10, "Cane samples tried on the wardrobe shutters.", ("swatch-cane", "swatch-brass")),
    VisitData(-1, "Sofa delivered and artwork hung. The sage wall has dried evenly.", ("lounge", "bedroom")),
)

HILLSIDE_VISITS = (
    VisitData(-154, "Walked the plot. The best view is to the south-west.", distance_m=None),
    VisitData(-122, "Excavation reached rock at 1.4 m."),
    VisitData(-101, "Retaining wall cast, with weep holes every 1.2 m."),
    VisitData(-78, "Plinth complete. Anti-termite treatment done."),
    VisitData(-55, "First slab shuttering checked for level."),
    VisitData(-37, "Brickwork started on the ground floor.", ("brickwork",)),
    VisitData(-19, "Second slab cast. Props stay for 21 days.", ("concrete-frame", "brickwork")),
)

SHARMA_VISITS = (
    VisitData(-114, "घर का नाप लिया। रसोई में रोशनी कम है।"),
    VisitData(-84, "पुरानी टाइलें हटा दी गईं। नई पाइपलाइन का काम शुरू।"),
    VisitData(-49, "छत की फ्रेमिंग पूरी हुई।", ("ceiling-framing",), distance_m=None),
    VisitData(-26, "रसोई की अलमारियों का ढाँचा लग गया।", ("joinery",)),
    VisitData(-16, "बाथरूम में टेराज़ो की घिसाई हो गई।", ("bathroom", "swatch-terrazzo")),
    VisitData(-5, "रसोई तैयार है। पीतल के हैंडल और लाइटें लग गईं।", ("kitchen", "swatch-brass")),
)

CAFE_VISITS = (
    VisitData(-2, "First look at the shop. Keep the exposed brick if it is sound.", ("brickwork",), None),
)

CLINIC_VISITS = (
    VisitData(-358, "Marked out two surgeries and the waiting room."),
    VisitData(-337, "Partitions framed. Chair services cast into the floor."),
    VisitData(-319, "Compressor line tested."),
    VisitData(-304, "Ceiling closed after the duct inspection.", distance_m=None),
    VisitData(-279, "Terrazzo poured in the reception."),
    VisitData(-257, "Reception desk installed."),
    VisitData(-236, "Signage and lighting checked after dark."),
    VisitData(-199, "Snag list walked with the contractor."),
    VisitData(-178, "Handed over the keys and the warranties.", ("staircase",)),
)
