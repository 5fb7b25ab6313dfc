- id: water-monitor
  commonName: Water Monitor
  scientificName: Varanus niloticus
  afrikaansName: Waterlikkewaan
  otherNames: [Nile monitor, Water leguaan, Leguaan, Likkewaan]
  category: reptile
  family: Varanidae
  iucn: LC
  sizeClass: l
  colours: [green, black, yellow, grey, brown]
  habitats: [water, riverine, camp, rocky, thicket]
  activity: day
  similarSpecies: [rock-monitor, nile-crocodile]
  feeding: >-
    Searches banks with a flicking, forked tongue for crabs, mussels, frogs and fish, and digs up
    crocodile and terrapin eggs.
  behaviour: >-
    Swims with its legs folded and drops from branches into the water when startled. Females lay in
    live termite mounds, which the insects reseal.
  habitat: >-
    Rivers, dams and well-vegetated pans.
  conservation: >-
    Heavily harvested for leather further north in Africa, but protected and common here.
  fieldNotes: >-
    Africa's longest lizard, occasionally over two metres, dark olive with bands of yellow spots and
    a flattened, oar-like tail. The rock monitor is duller and blunt-nosed. Look for one sprawled on
    rocks beside low-water bridges from mid-morning.

- id: rock-monitor
  commonName: Rock Monitor
  scientificName: Varanus albigularis
  afrikaansName: Veldlikkewaan
  otherNames: [White-throated monitor, Rock leguaan, Leguaan, Likkewaan]
  scientificSynonyms: [Varanus exanthematicus albigularis]
  category: reptile
  family: Varanidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [grey, brown, tan, white, black]
  habitats: [woodland, rocky, mopane, grassland, thicket, camp, riverine]
  activity: day
  similarSpecies: [water-monitor, giant-plated-lizard]
  feeding: >-
    Walks long distances in summer for snails, millipedes, beetles, eggs and snakes, then eats very
    little in winter.
  behaviour: >-
    If cornered it hisses, puffs out its throat and lashes with its tail, and may finally sham
    death.
  habitat: >-
    Dry savanna far from water, sleeping in tree holes, burrows and rock cracks.
  conservation: >-
    Collected for traditional medicine outside reserves. In Kruger it is a major prey of martial
    eagles.
  fieldNotes: >-
    Heavy and dusty grey-brown, over a metre long, with pale blotches, a banded tail and a bulbous
    snout that the sleeker water monitor lacks. Often plods across roads in the wet months, or peers
    from a hollow trunk.

- id: flap-necked-chameleon
  commonName: Flap-necked Chameleon
  scientificName: Chamaeleo dilepis
  afrikaansName: Verkleurmannetjie
  otherNames: [Flap-neck chameleon, Common African chameleon]
  category: reptile
  family: Chamaeleonidae
  iucn: LC
  sizeClass: s
  colours: [green, yellow, brown, white]
  habitats: [woodland, thicket, riverine, mopane, camp, grassland]
  activity: both
  feeding: >-
    Aims both swivelling eyes at a grasshopper or beetle and shoots out a tongue as long as its
    body.
  behaviour: >-
    Changes colour with mood and temperature. An angry one darkens, raises its neck flaps and gapes
    to show an orange mouth.
  habitat: >-
    Bushes and trees, descending to find mates or bury eggs.
  conservation: >-
    Exported in large numbers for the pet trade elsewhere; here, fires and traffic are the hazards.
  fieldNotes: >-
    Kruger's only chameleon, usually green with a white bar on the side and a coiled, grasping tail.
    In summer it crosses roads with a hesitant, rocking walk. Guides find it on night drives because
    it turns pale when asleep.

- id: southern-tree-agama
  commonName: Southern Tree Agama
  scientificName: Acanthocercus atricollis
  afrikaansName: Bloukopkoggelmander
  otherNames: [Blue-headed agama, Blue-headed lizard]
  scientificSynonyms: [Agama atricollis, Stellio atricollis]
  category: reptile
  family: Agamidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [blue, grey, brown, green, yellow, orange]
  habitats: [woodland, camp, riverine, thicket, mopane, rocky]
  activity: day
  similarSpecies: [ground-agama]
  feeding: >-
    Waits on a trunk and dashes down for ants, beetles and caterpillars.
  behaviour: >-
    Males bob their heads vigorously at rivals and at the several females that share their trees.
    When approached it shuffles to the far side of the trunk.
  habitat: >-
    Open woodland with large, rough-barked trees.
  conservation: >-
    Does well near people, though it is sometimes killed in the false belief that it is venomous.
  fieldNotes: >-
    Breeding males have a big, brilliant blue head; females and young are mottled like lichen. A
    black shoulder spot and larger size separate both from the ground agama. Conspicuous in Skukuza
    and other southern camps on hot spring and summer days.

- id: ground-agama
  commonName: Ground Agama
  scientificName: Agama aculeata
  afrikaansName: Grondkoggelmander
  otherNames: [Distant's ground agama, Eastern ground agama]
  scientificSynonyms: [Agama aculeata distanti]
  category: reptile
  family: Agamidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, tan, grey, red, blue, orange]
  habitats: [grassland, woodland, mopane]
  activity: day
  similarSpecies: [southern-tree-agama, bushveld-lizard]
  feeding: >-
    Sits beside columns of ants and termites, dabbing them up with its tongue.
  behaviour: >-
    Sprints a short way when disturbed and then crouches, vanishing against the soil. It climbs low
    shrubs to display or to escape scorching sand.
  habitat: >-
    Open, sandy bushveld, with a short burrow at the foot of a bush.
  conservation: >-
    Widespread in the interior of southern Africa and tolerant of livestock farming.
  fieldNotes: >-
    Squat and rough-scaled, with a rounded, toad-like head and paired dark blotches beside a pale
    spinal line. Breeding males show blue cheeks, never the tree agama's wholly blue head. Check
    gravel verges and low termite mounds in the late morning.

- id: giant-plated-lizard
  commonName: Giant Plated Lizard
  scientificName: Matobosaurus validus
  afrikaansName: Reuse pantserakkedis
  scientificSynonyms: [Gerrhosaurus validus]
  category: reptile
  family: Gerrhosauridae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [black, brown, yellow, grey]
  habitats: [rocky, camp, woodland]
  activity: day
  similarSpecies: [rough-scaled-plated-lizard, rock-monitor]
  feeding: >-
    Mixes insects and millipedes with figs, flowers and leaves, and occasionally swallows a smaller
    lizard.
  behaviour: >-
    Lives in loose family groups. At the first alarm it slides into a crack and inflates its body so
    that it cannot be pulled out.
  habitat: >-
    Granite koppies and boulder-strewn slopes.
  conservation: >-
    Secure on its outcrops, apart from local quarrying and collecting outside parks.
  fieldNotes: >-
    Up to about 70 cm long, flattened and blackish, with rectangular scales finely dotted in yellow;
    breeding males gain a pinkish throat. Monitors have longer necks and bead-like skin. Scan sunlit
    boulders around Berg-en-Dal and Pretoriuskop, keeping still because it is shy.

- id: rough-scaled-plated-lizard
  commonName: Rough-scaled Plated Lizard
  scientificName: Broadleysaurus major
  otherNames: [Sudan plated lizard, Tawny plated lizard]
  scientificSynonyms: [Gerrhosaurus major]
  category: reptile
  family: Gerrhosauridae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [brown, tan, yellow, orange]
  habitats: [woodland, rocky, camp, thicket]
  activity: day
  similarSpecies: [giant-plated-lizard, yellow-throated-plated-lizard]
  feeding: >-
    Forages unhurriedly for beetles, millipedes, soft fruit and flowers.
  behaviour: >-
    Keeps to one burrow for long periods and basks at its entrance, sometimes sharing a mound with
    dwarf mongooses.
  habitat: >-
    Old termite mounds and small, well-vegetated rock piles in bushveld.
  conservation: >-
    Thinly spread over a huge African range, and caught for the pet trade in some countries.
  fieldNotes: >-
    Stout and straw-brown, around 45 cm long, with rows of ridged square scales like chain mail and
    a fold along each side. It is rounder and paler than the giant plated lizard. Watch roadside
    termite mounds on warm mornings; a few live in camp rockeries.

- id: yellow-throated-plated-lizard
  commonName: Yellow-throated Plated Lizard
  scientificName: Gerrhosaurus flavigularis
  afrikaansName: Geelkeelpantserakkedis
  category: reptile
  family: Gerrhosauridae
  iucn: LC
  sizeClass: s
  colours: [brown, yellow, black, red, orange]
  habitats: [grassland, woodland, thicket, camp, rocky]
  activity: day
  similarSpecies: [rough-scaled-plated-lizard, striped-skink]
  feeding: >-
    Scratches in litter for grasshoppers, termites and millipedes.
  behaviour: >-
    Shoots through the grass so fast and sinuously that it is often taken for a snake. It will shed
    its long tail if grabbed.
  habitat: >-
    Grassy savanna, living in small holes dug under bushes.
  conservation: >-
    Common through eastern Africa, and persists even on the edges of towns.
  fieldNotes: >-
    Slender and reddish brown, with two dark-edged yellow stripes and a tail twice its body length.
    Breeding males have a yellow or red throat. Squarish scales in neat rows separate it from the
    shorter striped skink. Glimpsed along verges and camp fences on summer mornings.

- id: common-flat-lizard
  commonName: Common Flat Lizard
  scientificName: Platysaurus intermedius
  afrikaansName: Gewone platakkedis
  otherNames: [Wilhelm's flat lizard]
  scientificSynonyms: [Platysaurus intermedius wilhelmi]
  category: reptile
  family: Cordylidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [green, orange, red, black, blue, brown]
  habitats: [rocky]
  activity: day
  similarSpecies: [rainbow-skink]
  feeding: >-
    Sprints and leaps after flies, beetles and ants, and also nibbles petals and berries.
  behaviour: >-
    Colonies squeeze beneath thin rock flakes at night. Rival males tilt their bodies to flash vivid
    throats and bellies at one another.
  habitat: >-
    Smooth granite and sandstone outcrops with narrow cracks.
  conservation: >-
    Locally abundant, with isolated hill ranges each supporting their own colour form.
  fieldNotes: >-
    Looks as though it has been pressed flat. Males are green or brown with pale spots and an
    orange-red tail; females are blackish with three pale stripes. The rainbow skink is glossy, and
    its females have blue tails. Use binoculars on bare rock domes in the south-west before the
    midday heat.

- id: limpopo-girdled-lizard
  commonName: Limpopo Girdled Lizard
  scientificName: Cordylus jonesii
  otherNames: [Jones's girdled lizard, Tropical girdled lizard]
  scientificSynonyms: [Cordylus tropidosternum jonesii]
  category: reptile
  family: Cordylidae
  iucn: LC
  sizeClass: xs
  colours: [brown, tan, grey, black]
  habitats: [mopane, woodland, camp]
  activity: day
  similarSpecies: [southern-tree-agama, turners-thick-toed-gecko]
  feeding: >-
    Ambushes spiders and insects close to its shelter, and fattens on winged termites after rain.
  behaviour: >-
    Unlike most girdled lizards it lives in trees, blocking its hole with its spiny tail. Females
    bear a few live young.
  habitat: >-
    Hollow branches, dead stumps and loose bark in dry woodland, especially mopane.
  conservation: >-
    Firewood gathering destroys its homes, and international trade in it is regulated.
  fieldNotes: >-
    Small, prickly and brown, with a dark band along each flank and rings of spines around the tail,
    which agamas and geckos lack. Shy and easily missed; look for a triangular head at a crack in
    dead wood on sunny mornings.

- id: bushveld-lizard
  commonName: Bushveld Lizard
  scientificName: Heliobolus lugubris
  scientificSynonyms: [Eremias lugubris]
  category: reptile
  family: Lacertidae
  iucn: LC
  sizeClass: xs
  colours: [tan, brown, black, white, yellow, red, orange]
  habitats: [woodland, mopane, grassland, camp]
  activity: day
  similarSpecies: [variable-skink, ground-agama]
  feeding: >-
    Roams restlessly from bush to bush in search of termites and other small insects.
  behaviour: >-
    Hatchlings walk stiff-legged with arched backs, imitating the acid-squirting oogpister beetle.
    Adults rely on sheer speed instead.
  habitat: >-
    Sparsely grassed, sandy patches in dry savanna.
  conservation: >-
    Common from the Kalahari to the Lowveld, and untroubled by grazing that opens up the ground.
  fieldNotes: >-
    Adults are reddish tan with three pale back stripes, long toes and a thin tail; juveniles are
    black with cream spots and a sandy tail. Its matt skin rules out a skink. Runs about on open
    sand even in hot sunshine, with youngsters appearing in late summer.
