- id: yellow-billed-kite
  commonName: Yellow-billed Kite
  scientificName: Milvus aegyptius
  afrikaansName: Geelbekwou
  scientificSynonyms: [Milvus migrans parasitus, Milvus migrans aegyptius, Milvus parasitus]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [brown, yellow]
  habitats: [woodland, grassland, mopane, riverine, camp]
  activity: day
  similarSpecies: [black-kite, wahlbergs-eagle]
  feeding: >-
    Snatches road kill, scraps and small animals without landing, and eats flying termites from its
    feet in mid-air.
  behaviour: >-
    Patrols roads in buoyant flight, steering with constant twists of the tail, and gathers at fires
    and insect swarms.
  habitat: >-
    Ranges over all types of savanna, including camps and picnic sites.
  conservation: >-
    Thrives near people, but scavenging puts it in the way of vehicles and poison.
  fieldNotes: >-
    A brown raptor with angled wings, a shallowly forked tail and an all-yellow bill. Black Kite has
    a dark bill and greyer head. Common across the park, arriving from July and heading north again
    in March.

- id: black-kite
  commonName: Black Kite
  scientificName: Milvus migrans
  afrikaansName: Swartwou
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: l
  colours: [brown, grey]
  habitats: [grassland, woodland]
  activity: day
  similarSpecies: [yellow-billed-kite, booted-eagle]
  feeding: >-
    Feeds heavily on winged termites and locusts while in Africa, as well as carrion and quelea
    chicks.
  behaviour: >-
    Roams in loose flocks behind rain fronts and roosts communally. These birds breed in Eurasia and
    do not nest here.
  habitat: >-
    Open savanna and plains, wherever insects are swarming.
  conservation: >-
    One of the world's most numerous raptors, although pesticide spraying of swarms can poison it.
  fieldNotes: >-
    Look for a pale greyish head and a black bill that is yellow only at the base. Young
    Yellow-billed Kites are also dark-billed, but have browner heads and deeper tail forks.
    Irregular in summer; check any gathering of kites after a storm.

- id: black-winged-kite
  commonName: Black-winged Kite
  scientificName: Elanus caeruleus
  afrikaansName: Blouvalk
  otherNames: [Black-shouldered Kite]
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: m
  colours: [white, grey, black]
  habitats: [grassland, woodland, mopane]
  activity: day
  similarSpecies: [pallid-harrier]
  feeding: >-
    Lives on mice and other small rodents, located while hovering and seized in a drop with wings
    held high.
  behaviour: >-
    Wags its tail up and down when agitated. It moves wherever rodents are multiplying and can breed
    in any month.
  habitat: >-
    Grassland and open savanna with scattered perches.
  conservation: >-
    Has benefited from crop farming, but is at risk from eating poisoned rats.
  fieldNotes: >-
    A small, gull-coloured raptor with black shoulders, ruby eyes and a short white tail. Male
    harriers are larger and longer-tailed, and lack the shoulder patch. Numbers rise after wet
    years, particularly on the eastern plains between Lower Sabie and Satara.

- id: pallid-harrier
  commonName: Pallid Harrier
  scientificName: Circus macrourus
  afrikaansName: Witborsvleivalk
  category: bird
  family: Accipitridae
  iucn: NT
  sizeClass: l
  colours: [grey, white, brown]
  habitats: [grassland]
  activity: day
  similarSpecies: [montagus-harrier, black-winged-kite]
  feeding: >-
    Surprises larks, rodents and grasshoppers by skimming the grass tops and twisting down on them.
  behaviour: >-
    Covers long distances each day with wings raised in a shallow V, and sleeps on the ground in
    tall grass.
  habitat: >-
    Wide, nearly treeless plains and the margins of seasonal pans.
  conservation: >-
    Conversion of its Eurasian breeding steppe to cropland has reduced the population.
  fieldNotes: >-
    The ghostly male has a narrow black wedge at each wingtip and lacks the wing bar of Montagu's
    Harrier. Brown females show a white rump and pale collar. Scarce from October to March, on the
    open basalt plains north of Satara and Lower Sabie.

- id: montagus-harrier
  commonName: Montagu's Harrier
  scientificName: Circus pygargus
  afrikaansName: Blouvleivalk
  category: bird
  family: Accipitridae
  iucn: LC
  sizeClass: l
  colours: [grey, brown, white]
  habitats: [grassland]
  activity: day
  similarSpecies: [pallid-harrier]
  feeding: >-
    Eats mainly locusts and grasshoppers in Africa, with some mice, lizards and nestlings.
  behaviour: >-
    Drifts back and forth into the breeze, as light as a tern, and may share an evening roost with
    other harriers.
  habitat: >-
    Extensive open grassland and grassy marshes.
  conservation: >-
    Many European pairs nest in cereal fields and lose their chicks to harvesters unless the nests
    are protected.
  fieldNotes: >-
    Males are darker grey than Pallid Harriers, with a black bar across the upperwing and chestnut
    streaks below. The white-rumped females are very hard to separate. A rare visitor to the eastern
    plains between November and March.

- id: osprey
  commonName: Osprey
  scientificName: Pandion haliaetus
  afrikaansName: Visvalk
  otherNames: [Western Osprey]
  category: bird
  family: Pandionidae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [white, brown]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [african-fish-eagle]
  feeding: >-
    Hovers and then plunges feet first for fish, sometimes going right under, and carries its catch
    pointing forwards.
  behaviour: >-
    Usually alone and silent here, resting on a dead tree in the water. Immature birds occasionally
    stay through the winter.
  habitat: >-
    Large dams and broad, open stretches of river.
  conservation: >-
    Has recovered strongly in the northern hemisphere since DDT was banned and persecution eased.
  fieldNotes: >-
    Dark brown above and white below, with a black band through the eye and long wings kinked like a
    gull's. A young fish eagle is heavier and blotchier. An uncommon visitor, mainly in summer but
    also reported in winter; try the Crocodile River near Malelane and the bigger dams.
