- id: rainbow-skink
  commonName: Rainbow Skink
  scientificName: Trachylepis margaritifer
  otherNames: [Five-lined skink, Blue-tailed skink, Rainbow rock skink]
  scientificSynonyms:
    - Trachylepis margaritifera
    - Mabuya quinquetaeniata margaritifer
    - Mabuya margaritifer
  category: reptile
  family: Scincidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [blue, black, orange, brown, green, yellow]
  habitats: [rocky, camp, riverine, woodland]
  activity: day
  similarSpecies: [common-flat-lizard, striped-skink]
  feeding: >-
    Darts across bare rock after grasshoppers, beetles, flies and termites.
  behaviour: >-
    Lives in colonies in which each adult male defends a stretch of boulder. The bright tail of the
    young draws attacks away from the head.
  habitat: >-
    Granite koppies, rocky river beds and stone walls.
  conservation: >-
    Abundant, and quick to colonise bridges and buildings.
  fieldNotes: >-
    Females and juveniles are black with cream stripes and an electric-blue tail; males are coppery
    olive with pearly flecks and an orange tail. Both are glossier and rounder-bodied than flat
    lizards. Obvious on sunny days at rocky lookouts and in camps such as Olifants and Berg-en-Dal.

- id: striped-skink
  commonName: Striped Skink
  scientificName: Trachylepis striata
  afrikaansName: Gestreepte gladde akkedis
  otherNames: [Eastern striped skink, African striped skink]
  scientificSynonyms: [Mabuya striata]
  category: reptile
  family: Scincidae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [brown, black, tan, yellow, white]
  habitats: [camp, woodland, riverine, mopane, rocky, thicket]
  activity: day
  similarSpecies: [variable-skink, rainbow-skink]
  feeding: >-
    Hunts beetles, moths, ants and spiders, and inspects verandas each morning for insects that fell
    beneath the lights.
  behaviour: >-
    A confident climber that becomes very tame around people. Females give birth to live young
    instead of laying eggs.
  habitat: >-
    Tree trunks, logs, walls and paving.
  conservation: >-
    Probably more numerous around buildings than in untouched bush, and under no threat.
  fieldNotes: >-
    Shiny dark brown, usually 15 to 20 cm long and at most about 25 cm, with one bold cream stripe
    down each side of the back. The variable skink is smaller, with its brightest line low on the
    flank. Basks on steps and walls in practically every camp, all year.

- id: variable-skink
  commonName: Variable Skink
  scientificName: Trachylepis varia
  otherNames: [Common variable skink]
  scientificSynonyms: [Mabuya varia]
  category: reptile
  family: Scincidae
  iucn: LC
  sizeClass: xs
  colours: [brown, tan, white, black]
  habitats: [grassland, woodland, rocky, mopane, camp]
  activity: day
  similarSpecies: [striped-skink, wahlbergs-snake-eyed-skink]
  feeding: >-
    Rushes out from cover to grab grasshoppers, caterpillars, termites and spiders.
  behaviour: >-
    Stays on or close to the ground, basking on a low stone between forays. It grows quickly and
    rarely lives beyond two years.
  habitat: >-
    Grassy, broken ground with rocks and fallen wood.
  conservation: >-
    Very common; recent genetic work has split it into several nearly identical species.
  fieldNotes: >-
    A small olive or reddish brown skink, often flecked with black, with a crisp white line running
    from the lip along the lower flank. The striped skink is bigger and climbs higher. Look around
    the bases of trees and rocks at picnic sites on sunny mornings.

- id: wahlbergs-snake-eyed-skink
  commonName: Wahlberg's Snake-eyed Skink
  scientificName: Panaspis wahlbergii
  scientificSynonyms: [Afroablepharus wahlbergii, Panaspis wahlbergi, Ablepharus wahlbergii]
  category: reptile
  family: Scincidae
  iucn: LC
  sizeClass: xs
  colours: [brown, grey, tan, black, orange]
  habitats: [woodland, grassland, thicket, mopane, camp]
  activity: day
  similarSpecies: [variable-skink, sundevalls-writhing-skink]
  feeding: >-
    Picks termites and other minute insects from among dead leaves and grass roots.
  behaviour: >-
    Slithers through litter more than it runs. Its eyelids are fused into clear, fixed spectacles
    like a snake's, and it seldom survives much more than a year.
  habitat: >-
    Leaf litter and grass tussocks in most types of savanna.
  conservation: >-
    Numerous, and an important food for small snakes and ground-feeding birds.
  fieldNotes: >-
    Barely 10 cm long, bronze above with dark sides and tiny legs; breeding males turn pinkish
    orange underneath. A young variable skink has much sturdier limbs. Watch for a glint among
    fallen leaves under camp shrubs during the day.

- id: sundevalls-writhing-skink
  commonName: Sundevall's Writhing Skink
  scientificName: Mochlus sundevallii
  scientificSynonyms: [Lygosoma sundevallii, Mochlus sundevalli, Riopa sundevallii]
  category: reptile
  family: Scincidae
  iucn: LC
  sizeClass: xs
  colours: [brown, grey, tan]
  habitats: [woodland, mopane, grassland, thicket, camp]
  activity: both
  similarSpecies: [wahlbergs-snake-eyed-skink, giant-legless-skink]
  feeding: >-
    Finds termites, grubs and woodlice just below the surface, often under old dung.
  behaviour: >-
    Swims through loose sand with side-to-side wriggles, making little use of its legs. The soft
    eggs are sometimes laid inside termite nests.
  habitat: >-
    Dry, sandy savanna, beneath logs, stones and leaf litter.
  conservation: >-
    Occurs from here to the Horn of Africa and tolerates grazed land well.
  fieldNotes: >-
    A polished, sausage-shaped lizard, bronze or greyish with fine dark speckles, a thick tail and
    no visible neck. Four miniature legs distinguish it from a snake or legless skink. Widespread
    but hidden, it occasionally crosses sandy camp paths around dusk.

- id: giant-legless-skink
  commonName: Giant Legless Skink
  scientificName: Acontias plumbeus
  otherNames: [Giant lance skink]
  category: reptile
  family: Scincidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [black, grey, brown, blue]
  habitats: [thicket, riverine, woodland]
  activity: both
  similarSpecies:
    - schlegels-beaked-blind-snake
    - common-purple-glossed-snake
    - bibrons-stiletto-snake
  feeding: >-
    Crushes earthworms, beetle larvae, centipedes and sometimes small frogs or burrowing reptiles.
  behaviour: >-
    Tunnels through soft topsoil head first and surfaces in damp weather. The young are born alive
    in late summer.
  habitat: >-
    Moist leaf mould and sandy soil under thickets.
  conservation: >-
    The world's largest legless skink is restricted to south-eastern Africa, where cultivation has
    removed some of its habitat.
  fieldNotes: >-
    Thick, glossy and blue-black, about 40 cm long, with a steel-grey shield over the snout and a
    short, blunt tail. Unlike a snake it has eyelids, but do not handle one to find out. Appears on
    roads after heavy rain, chiefly in the south.
