- id: lilac-breasted-roller
  commonName: Lilac-breasted Roller
  scientificName: Coracias caudatus
  afrikaansName: Gewone Troupant
  scientificSynonyms: [Coracias caudata]
  category: bird
  family: Coraciidae
  iucn: LC
  gbifTaxonKey: 2475360
  sizeClass: m
  colours: [blue, purple, pink, green, brown]
  habitats: [woodland, grassland, mopane, thicket, riverine, camp]
  activity: day
  similarSpecies: [european-roller, racket-tailed-roller, purple-roller]
  feeding: >-
    Drops from an open perch on to grasshoppers, beetles, scorpions and lizards, and hunts along
    fire fronts.
  behaviour: >-
    In display it climbs, then dives with harsh screams while rocking from side to side. Pairs nest
    in holes in dead trees.
  habitat: >-
    Open savanna with scattered lookout posts.
  conservation: >-
    Much commoner in reserves than on settled land, where nest trees are cut for fuel.
  fieldNotes: >-
    A lilac breast, turquoise belly and pointed tail streamers distinguish it from European Roller;
    the wings blaze blue in flight. Perches beside roads throughout the park all year, often
    allowing a very close approach.

- id: european-roller
  commonName: European Roller
  scientificName: Coracias garrulus
  afrikaansName: Europese Troupant
  otherNames: [Eurasian Roller]
  category: bird
  family: Coraciidae
  iucn: LC
  sizeClass: m
  colours: [blue, brown, green, tan]
  habitats: [grassland, woodland, mopane]
  activity: day
  similarSpecies: [lilac-breasted-roller, racket-tailed-roller]
  feeding: >-
    Pounces on dung beetles, locusts and termites, frequently taking them from the road surface.
  behaviour: >-
    Quiet and rather sluggish in Africa, with individuals spaced out on bush tops after their
    journey from Europe and western Asia.
  habitat: >-
    Grassy savanna and open thornveld.
  conservation: >-
    Has disappeared from much of northern Europe under intensive farming, though nest boxes are
    helping in the south.
  fieldNotes: >-
    The whole head and underparts are pale blue, set against a chestnut back, and the tail is
    square, without streamers. Arrives in force from late November, and may outnumber Lilac-breasted
    Rollers across the park until March.

- id: purple-roller
  commonName: Purple Roller
  scientificName: Coracias naevius
  afrikaansName: Groottroupant
  otherNames: [Rufous-crowned Roller]
  scientificSynonyms: [Coracias naevia]
  category: bird
  family: Coraciidae
  iucn: LC
  gbifTaxonKey: 2475375
  sizeClass: m
  otherSizeClass: l
  colours: [purple, brown, white, pink]
  habitats: [woodland, mopane]
  activity: day
  similarSpecies: [lilac-breasted-roller, broad-billed-roller]
  feeding: >-
    Takes locusts, mantises, scorpions and small reptiles after long, motionless spells of watching.
  behaviour: >-
    Usually alone and less demonstrative than other rollers, until it launches into a wildly
    rocking, cackling display flight.
  habitat: >-
    Dry thornveld and open broad-leaved woodland.
  conservation: >-
    Lives at low densities and shifts with rainfall, so it needs large tracts of intact savanna.
  fieldNotes: >-
    The largest and dullest roller, with a broad white eyebrow, an olive back and purplish-brown
    underparts streaked white. It has no turquoise on the body. Found in small numbers throughout,
    rather more often in the dry season.

- id: racket-tailed-roller
  commonName: Racket-tailed Roller
  scientificName: Coracias spatulatus
  afrikaansName: Knopsterttroupant
  scientificSynonyms: [Coracias spatulata]
  category: bird
  family: Coraciidae
  iucn: LC
  sizeClass: m
  colours: [blue, brown, purple]
  habitats: [mopane, woodland]
  activity: day
  similarSpecies: [lilac-breasted-roller, european-roller]
  feeding: >-
    Hunts grasshoppers, centipedes and small lizards from perches beneath the canopy rather than on
    top of it.
  behaviour: >-
    Lives in pairs or small groups, easily overlooked except during screaming, plunging display
    flights.
  habitat: >-
    Tall, undisturbed mopane and similar mature woodland.
  conservation: >-
    Barely enters South Africa, and is sensitive to the loss of big trees to axes or elephants.
  fieldNotes: >-
    Plain blue below like a European Roller, but with long outer tail feathers ending in small
    paddles. Lilac-breasted has pointed streamers. Rare and confined to the far north; search the
    tall mopane north of the Luvuvhu bridge.

- id: broad-billed-roller
  commonName: Broad-billed Roller
  scientificName: Eurystomus glaucurus
  afrikaansName: Geelbektroupant
  otherNames: [Cinnamon Roller]
  category: bird
  family: Coraciidae
  iucn: LC
  sizeClass: m
  colours: [brown, purple, yellow, blue]
  habitats: [riverine, woodland]
  activity: day
  similarSpecies: [purple-roller]
  feeding: >-
    Catches flying ants, termites and beetles high in the air, feeding most busily towards dusk.
  behaviour: >-
    Guards its nest hole from the very top of a tall tree, chasing off much larger birds with
    grating calls. In flight it resembles a falcon.
  habitat: >-
    Riverine forest and woodland with baobabs or big dead trunks.
  conservation: >-
    Its limited South African breeding range depends on very large, old trees.
  fieldNotes: >-
    Rich cinnamon above and lilac below, with deep blue wings and a stubby yellow bill that no other
    roller has. A visitor from October to April, most regular at Pafuri and along the Shingwedzi.

- id: european-bee-eater
  commonName: European Bee-eater
  scientificName: Merops apiaster
  afrikaansName: Europese Byvreter
  otherNames: [Eurasian Bee-eater]
  category: bird
  family: Meropidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [brown, yellow, blue, green, orange]
  habitats: [woodland, grassland, mopane, riverine]
  activity: day
  similarSpecies: [blue-cheeked-bee-eater, little-bee-eater]
  feeding: >-
    Hawks bees, wasps and termites, often at a great height, and rubs out the stings against a
    perch.
  behaviour: >-
    Flocks are usually heard first, their liquid prruip calls drifting down from the sky. They roost
    shoulder to shoulder in leafy trees.
  habitat: >-
    The air above all kinds of savanna.
  conservation: >-
    Shot in some countries as a pest of hives, yet extending its range northwards in Europe.
  fieldNotes: >-
    The only local bee-eater with a chestnut and gold back, above a yellow throat and turquoise
    underparts. Blue-cheeked is green on top. Common across the park from October to early April.

- id: southern-carmine-bee-eater
  commonName: Southern Carmine Bee-eater
  scientificName: Merops nubicoides
  afrikaansName: Rooiborsbyvreter
  otherNames: [Carmine Bee-eater]
  scientificSynonyms: [Merops nubicus nubicoides]
  category: bird
  family: Meropidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [red, pink, blue]
  habitats: [grassland, woodland, mopane, riverine]
  activity: day
  similarSpecies: [white-fronted-bee-eater]
  feeding: >-
    Seizes locusts, cicadas and bees in sweeping flight, following fires, large animals and even
    cars that flush them.
  behaviour: >-
    Nests in big riverbank colonies, mostly north of the Limpopo, and spreads southwards once the
    young have fledged.
  habitat: >-
    Open savanna and floodplains.
  conservation: >-
    Colonies are few and crowded, so dams and bank disturbance can affect thousands of birds at
    once.
  fieldNotes: >-
    Brilliant pinkish red, with a turquoise crown and long central tail feathers; juveniles are
    browner. White-fronted Bee-eater is red only on the throat. A common visitor from December to
    April, gathering along roads and at veld fires.

- id: white-fronted-bee-eater
  commonName: White-fronted Bee-eater
  scientificName: Merops bullockoides
  afrikaansName: Rooikeelbyvreter
  category: bird
  family: Meropidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [green, red, white, tan, blue, orange]
  habitats: [riverine, water]
  activity: day
  similarSpecies: [little-bee-eater, southern-carmine-bee-eater]
  feeding: >-
    Sallies from riverside branches for honeybees, butterflies and dragonflies.
  behaviour: >-
    Colonies are made up of extended families, in which relatives help to dig burrows and feed one
    another's young.
  habitat: >-
    Rivers with vertical banks of sand or earth.
  conservation: >-
    Needs floods to cut fresh nesting cliffs, although it also uses quarries and erosion gullies.
  fieldNotes: >-
    Green-backed, with a white forehead and chin, a scarlet throat, a deep blue vent and a square
    tail. Little Bee-eater has a yellow throat. Resident along the Sabie, Olifants, Letaba and
    Luvuvhu, where its nasal calls are heard from the bridges.

- id: little-bee-eater
  commonName: Little Bee-eater
  scientificName: Merops pusillus
  afrikaansName: Kleinbyvreter
  category: bird
  family: Meropidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [green, yellow, orange, black]
  habitats: [grassland, woodland, riverine, water]
  activity: day
  similarSpecies: [white-fronted-bee-eater, european-bee-eater]
  feeding: >-
    Makes short darts from a grass stem or low twig for small bees, wasps and flies, returning to
    the same spot.
  behaviour: >-
    Nests in single pairs rather than colonies. On cold mornings a family sits pressed together in a
    row.
  habitat: >-
    Grassy clearings and bushy river margins.
  conservation: >-
    Widespread and undemanding, needing only a low bank or an aardvark hole to burrow into.
  fieldNotes: >-
    The smallest bee-eater is green above and buff-orange below, with a yellow throat, a black
    collar and no tail streamers. European Bee-eater is blue beneath. Seen all year, usually at
    about the height of a car window.

- id: blue-cheeked-bee-eater
  commonName: Blue-cheeked Bee-eater
  scientificName: Merops persicus
  afrikaansName: Blouwangbyvreter
  category: bird
  family: Meropidae
  iucn: LC
  gbifTaxonKey: 2475419
  sizeClass: m
  otherSizeClass: s
  colours: [green, blue, yellow]
  habitats: [water, riverine, grassland]
  activity: day
  similarSpecies: [european-bee-eater]
  feeding: >-
    Specialises in dragonflies, run down in long, fast chases, and also takes bees and wasps.
  behaviour: >-
    Breeds on the fringes of Asian and Middle Eastern deserts but seeks out wet, green country in
    Africa, travelling in small flocks.
  habitat: >-
    Floodplains, marshes and dams with dead trees.
  conservation: >-
    Not threatened, although its South African haunts are limited to a few wetland districts.
  fieldNotes: >-
    Slender and almost wholly green, with pale blue on the face, a yellow and rust throat and
    coppery underwings. European Bee-eater has a brown back. Scarce between November and April, and
    most likely near water in the north and east.
