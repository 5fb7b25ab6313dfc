- id: pied-crow
  commonName: Pied Crow
  scientificName: Corvus albus
  afrikaansName: Witborskraai
  category: bird
  family: Corvidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [black, white]
  habitats: [camp, grassland]
  activity: day
  similarSpecies: [white-necked-raven]
  feeding: >-
    Eats nearly anything, including road kill, refuse, fruit, nestlings and young tortoises.
  behaviour: >-
    Bold and quick to learn, it patrols roads at first light and harries eagles in the air. Pairs
    build a bulky stick nest, where they sometimes rear a Great Spotted Cuckoo as well as their own
    chicks.
  habitat: >-
    Open country, especially around settlements.
  conservation: >-
    Increasing in South Africa with the help of roads, rubbish and pylons to nest on.
  fieldNotes: >-
    Glossy black with a white collar and breast. White-necked Raven is black below and has a much
    heavier bill. Less common in the park than outside it, and seen mainly near gates, large camps
    and the boundary, all year.

- id: white-necked-raven
  commonName: White-necked Raven
  scientificName: Corvus albicollis
  afrikaansName: Withalskraai
  otherNames: [Cape Raven]
  category: bird
  family: Corvidae
  iucn: LC
  sizeClass: l
  colours: [black, white]
  habitats: [rocky]
  activity: day
  similarSpecies: [pied-crow]
  feeding: >-
    Scavenges at carcasses and kills small animals, dropping tortoises on to rocks to break them.
  behaviour: >-
    Pairs roll and tumble in the wind along cliffs, calling with a surprisingly high-pitched croak.
    Their stick nest is lined with hair and tucked beneath an overhang.
  habitat: >-
    Mountains, gorges and crags, foraging over the land below.
  conservation: >-
    Sometimes poisoned on sheep farms, but safe on its nesting ledges.
  fieldNotes: >-
    Bigger and shorter-tailed than a Pied Crow, with white only on the back of the neck and a
    massive, pale-tipped bill. A rare visitor, most likely around the sandstone hills of the far
    north or the south-western high ground.

- id: fork-tailed-drongo
  commonName: Fork-tailed Drongo
  scientificName: Dicrurus adsimilis
  afrikaansName: Mikstertbyvanger
  otherNames: [Drongo]
  category: bird
  family: Dicruridae
  iucn: LC
  gbifTaxonKey: 2493963
  sizeClass: m
  otherSizeClass: s
  colours: [black]
  habitats: [woodland, mopane, grassland, camp, riverine, thicket]
  activity: day
  similarSpecies: [southern-black-flycatcher, black-cuckooshrike]
  feeding: >-
    Sallies after bees and other insects, and follows large mammals to catch whatever they flush.
  behaviour: >-
    Mimics the alarm calls of other species to scare them into dropping food. It fearlessly attacks
    eagles and owls.
  habitat: >-
    All types of woodland with open perches.
  conservation: >-
    Abundant and adaptable, and useful to other animals as a sentinel.
  fieldNotes: >-
    Glossy black, with red eyes, a stout bill and a deeply forked tail that flares outward. Southern
    Black Flycatcher has dark eyes and only a slight notch. Seen on every drive, and among the first
    birds to call before dawn.

- id: black-cuckooshrike
  commonName: Black Cuckooshrike
  scientificName: Campephaga flava
  afrikaansName: Swartkatakoeroe
  otherNames: [Black Cuckoo-shrike]
  category: bird
  family: Campephagidae
  iucn: LC
  sizeClass: s
  colours: [black, yellow, green]
  habitats: [woodland, riverine]
  activity: day
  similarSpecies: [fork-tailed-drongo, southern-black-flycatcher]
  feeding: >-
    Peers under leaves for caterpillars, moving slowly through the canopy instead of hawking from a
    perch.
  behaviour: >-
    Quiet and easily missed but for a high, insect-like trill. It often travels with mixed bird
    parties. The shallow nest is so well coated with lichen that it passes for a knot on the branch.
  habitat: >-
    Broad-leaved woodland and riverine bush.
  conservation: >-
    Not threatened, though its seasonal movements are still poorly understood.
  fieldNotes: >-
    The male is black, with an orange gape, a rounded tail and sometimes a yellow shoulder, all of
    which rule out a drongo. The female is barred below, with yellow-edged wings. Uncommon but
    widespread, and noticed most in summer.

- id: black-headed-oriole
  commonName: Black-headed Oriole
  scientificName: Oriolus larvatus
  afrikaansName: Swartkopwielewaal
  otherNames: [Eastern Black-headed Oriole, African Black-headed Oriole]
  category: bird
  family: Oriolidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [yellow, black, red]
  habitats: [woodland, riverine, camp, mopane, thicket]
  activity: day
  similarSpecies: [eurasian-golden-oriole, village-weaver]
  feeding: >-
    Eats caterpillars and fruit in the treetops, and comes lower for aloe nectar.
  behaviour: >-
    Gives loud, liquid whistles and some mimicry. Its nest is a hammock of lichen and cobweb slung
    in a high fork.
  habitat: >-
    Tall woodland and riverside trees.
  conservation: >-
    Does well in parks, plantations and gardens with a good canopy.
  fieldNotes: >-
    Golden yellow with a solid black head and a coral-red bill. Masked weavers are smaller and
    black-billed, and the golden oriole has a yellow head. Resident in most camps, and easiest to
    see when aloes flower in winter. Youngsters have a dark bill and a streaky hood.

- id: eurasian-golden-oriole
  commonName: Eurasian Golden Oriole
  scientificName: Oriolus oriolus
  afrikaansName: Europese Wielewaal
  otherNames: [European Golden Oriole, Golden Oriole]
  category: bird
  family: Oriolidae
  iucn: LC
  sizeClass: s
  colours: [yellow, black, green]
  habitats: [woodland, riverine]
  activity: day
  similarSpecies: [black-headed-oriole]
  feeding: >-
    Feeds on figs, berries and caterpillars, seldom leaving the upper foliage.
  behaviour: >-
    Shy and mostly silent in Africa, it is usually seen sweeping from one tall tree to the next in
    long undulations. Several may gather in a heavily fruiting tree, squabbling with cat-like
    squalls.
  habitat: >-
    Leafy woodland and riverine fig trees.
  conservation: >-
    Numerous overall, though shot on migration in parts of the Mediterranean.
  fieldNotes: >-
    The male is brilliant yellow, including the head, with solid black wings. Females and young are
    greenish above and finely streaked below. Black-headed Oriole has a dark hood, and the scarcer
    African Golden Oriole has a longer black eye stripe. A sparse visitor throughout the park from
    November to March.
