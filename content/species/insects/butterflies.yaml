- id: african-monarch
  commonName: African Monarch
  scientificName: Danaus chrysippus
  afrikaansName: Melkbosskoenlapper
  otherNames: [Plain tiger, African queen]
  scientificSynonyms: [Danaus chrysippus orientis, Danaus chrysippus aegyptius]
  category: insect
  family: Nymphalidae
  iucn: LC
  sizeClass: l
  colours: [orange, black, white, brown]
  habitats: [grassland, woodland, camp, mopane, riverine, thicket]
  activity: day
  similarSpecies: [common-diadem, dancing-acraea]
  feeding: >-
    Caterpillars eat milkweeds and store their heart poisons. Adults sip nectar, and males gather
    chemicals from withered plants to make their courtship scent.
  behaviour: >-
    Sails along slowly, giving birds time to recognise a meal that will make them sick. Several
    edible butterflies copy its colours.
  habitat: >-
    Open savanna, road verges and gardens.
  conservation: >-
    Abundant across Africa and Asia, and helped by milkweeds that spring up on disturbed ground.
  fieldNotes: >-
    Tawny orange with black wing tips crossed by a white bar. Each hindwing has three or four black
    spots near the middle, where the female diadem shows just one at the front edge. Flies all year,
    most plentifully in late summer.

- id: common-diadem
  commonName: Common Diadem
  scientificName: Hypolimnas misippus
  otherNames: [Danaid eggfly, Diadem, Mimic]
  category: insect
  family: Nymphalidae
  iucn: LC
  sizeClass: l
  colours: [black, white, orange, purple, blue]
  habitats: [woodland, grassland, camp, riverine]
  activity: day
  similarSpecies: [african-monarch]
  feeding: >-
    The dark, spiny caterpillars feed on purslane and low herbs of the acanthus family; adults visit
    flowers and wet mud.
  behaviour: >-
    Males claim a perch and chase whatever flies past. Females gain protection by imitating the
    colours of the distasteful African monarch.
  habitat: >-
    Open woodland, clearings and flower beds.
  conservation: >-
    Secure throughout the Old World tropics, and has even colonised the Caribbean.
  fieldNotes: >-
    The male is velvety black with large white ovals ringed in violet. The orange female differs
    from a monarch in her scalloped hindwings, which lack the central cluster of black spots.
    Commonest in camp gardens from late summer into May.

- id: citrus-swallowtail
  commonName: Citrus Swallowtail
  scientificName: Papilio demodocus
  afrikaansName: Lemoenskoenlapper
  otherNames: [Christmas butterfly, Orange dog]
  scientificSynonyms: [Princeps demodocus]
  category: insect
  family: Papilionidae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [black, yellow, white]
  habitats: [riverine, camp, woodland, water, grassland, thicket]
  activity: day
  feeding: >-
    Caterpillars eat knobwood and other aromatic plants of the citrus family. Adults keep their
    wings quivering while they drink nectar.
  behaviour: >-
    Young larvae resemble bird droppings; older ones turn green and push out a smelly orange fork
    when touched.
  habitat: >-
    Riverine bush, woodland and gardens.
  conservation: >-
    Has prospered from citrus farming, in which it is a minor pest.
  fieldNotes: >-
    Very large and black, banded and spotted with pale yellow, with blue and red eyespots on the
    hindwings. Unlike many swallowtails and swordtails it has no tails. Flies strongly through the
    camps from September to April, and males gather on damp sand at river crossings.

- id: african-migrant
  commonName: African Migrant
  scientificName: Catopsilia florella
  otherNames: [African emigrant, Common vagrant]
  category: insect
  family: Pieridae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [white, yellow, green]
  habitats: [woodland, grassland, mopane, camp, riverine, water, thicket]
  activity: day
  similarSpecies: [brown-veined-white, broad-bordered-grass-yellow]
  feeding: >-
    The green caterpillars strip sjambok pod, monkey pod and other cassias and sennas. Adults pause
    briefly at flowers and puddles.
  behaviour: >-
    Flies fast and straight with a bounding action, and in some summers joins mass movements towards
    the north-east.
  habitat: >-
    All kinds of savanna, wherever its food trees grow.
  conservation: >-
    Found throughout Africa, with numbers that swing widely according to rainfall.
  fieldNotes: >-
    Males are plain greenish white and females often yellow, looking like a pale leaf when settled
    with wings shut. It is larger than the brown-veined white and has no dark borders. Most numerous
    from December to March, often crowding on wet elephant dung.

- id: brown-veined-white
  commonName: Brown-veined White
  scientificName: Belenois aurota
  otherNames: [Pioneer white, Caper white, Pioneer caper white]
  scientificSynonyms: [Anaphaeis aurota]
  category: insect
  family: Pieridae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [white, brown, black, yellow]
  habitats: [grassland, woodland, mopane, camp, water, thicket, riverine]
  activity: day
  similarSpecies: [african-migrant, scarlet-tip]
  feeding: >-
    Caterpillars feed in groups on shepherd's trees and caper bushes, sometimes leaving them bare.
    Adults refuel at almost any flower.
  behaviour: >-
    In midsummer, huge numbers bred in the dry west drift north-east across South Africa like blown
    snow.
  habitat: >-
    Open bushveld and grassland; migrants cross every habitat.
  conservation: >-
    Not at risk, though the size of each migration depends on rain and shepherd's trees in the
    Kalahari and Karoo.
  fieldNotes: >-
    White with dark, white-spotted wing tips and a net of brown veins on the underside, which the
    African migrant lacks. Present in every month, peaking from December to February, when dozens
    rise from the edges of roadside puddles.

- id: broad-bordered-grass-yellow
  commonName: Broad-bordered Grass Yellow
  scientificName: Eurema brigitta
  otherNames: [Small grass yellow]
  scientificSynonyms: [Terias brigitta]
  category: insect
  family: Pieridae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [yellow, black]
  habitats: [grassland, woodland, camp, mopane, water]
  activity: day
  similarSpecies: [african-migrant]
  feeding: >-
    Caterpillars live on small, feathery-leaved legumes such as dwarf cassias. Adults take nectar
    from low flowers and salts from damp soil.
  behaviour: >-
    Flutters weakly at about knee height and always settles with its wings closed. Dry-season broods
    are duller, often pinkish beneath.
  habitat: >-
    Grassy savanna and verges.
  conservation: >-
    One of the commonest butterflies from Africa to Australia, recovering quickly after fire and
    drought.
  fieldNotes: >-
    Small and brilliant yellow, with wide black borders on the upper side that flicker in flight. A
    yellow female African migrant is twice the size and much faster. Seen beside roads all year,
    particularly in late summer and autumn.

- id: scarlet-tip
  commonName: Scarlet Tip
  scientificName: Colotis annae
  scientificSynonyms: [Colotis danae annae, Colotis danae]
  category: insect
  family: Pieridae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [white, red, black, grey, orange]
  habitats: [woodland, thicket, grassland, mopane, camp, riverine]
  activity: day
  similarSpecies: [brown-veined-white]
  feeding: >-
    Caterpillars feed on worm bushes and related shrubs of the caper family, while adults work small
    flowers close to the ground.
  behaviour: >-
    Males patrol quickly around the food plants in hot sunshine. Winter individuals are smaller and
    more lightly marked than summer ones.
  habitat: >-
    Dry thornveld and scrubby river flats.
  conservation: >-
    Locally abundant in hot bushveld, with no known threats while its shrubs remain.
  fieldNotes: >-
    The male is white with large, black-edged scarlet wing tips; females are greyer with duller
    tips. The park's several orange tips are mostly smaller and less intensely red. Flies through
    the year, at its best along thornveld roads in autumn.

- id: blue-pansy
  commonName: Blue Pansy
  scientificName: Junonia oenone
  otherNames: [Dark blue pansy, Black pansy]
  scientificSynonyms: [Precis oenone]
  category: insect
  family: Nymphalidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [black, blue, white, purple, brown]
  habitats: [camp, woodland, riverine, grassland]
  activity: day
  similarSpecies: [yellow-pansy, common-diadem]
  feeding: >-
    Larvae eat Asystasia and other soft herbs of the acanthus family; the butterflies feed at a wide
    range of flowers.
  behaviour: >-
    A male basks with wings spread on a chosen patch of ground, spirals up after intruders and
    returns to the same spot.
  habitat: >-
    Sunny clearings, paths and lawns in wooded country.
  conservation: >-
    Common through most of Africa and well suited to watered gardens.
  fieldNotes: >-
    Black with a shining blue patch on each hindwing, white bars near the wing tips and small
    red-ringed eyespots. The male diadem is larger, with white hindwing patches. Easy to approach on
    camp paths on warm mornings in any season.

- id: yellow-pansy
  commonName: Yellow Pansy
  scientificName: Junonia hierta
  scientificSynonyms: [Precis hierta, Junonia hierta cebrene]
  category: insect
  family: Nymphalidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [yellow, black, blue, orange, brown]
  habitats: [grassland, woodland, mopane, camp]
  activity: day
  similarSpecies: [blue-pansy, painted-lady]
  feeding: >-
    Its caterpillars feed on Barleria, Justicia and similar veld herbs. Adults favour low-growing
    flowers.
  behaviour: >-
    Skims just above the ground with alternate flicks and glides. When it snaps its wings shut, the
    grey-brown underside disappears against the soil.
  habitat: >-
    Open, dry savanna with bare patches.
  conservation: >-
    Ranges across Africa and southern Asia, and benefits where grazing exposes the earth.
  fieldNotes: >-
    Black with broad straw-yellow and orange patches and a violet-blue spot on each hindwing. The
    blue pansy shows no yellow. It settles on gravel roads and picnic-site clearings through the
    heat of the day, even in midwinter.

- id: painted-lady
  commonName: Painted Lady
  scientificName: Vanessa cardui
  afrikaansName: Sondagsrokkie
  scientificSynonyms: [Cynthia cardui]
  category: insect
  family: Nymphalidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [orange, black, white, brown, pink]
  habitats: [grassland, woodland, camp, mopane, rocky]
  activity: day
  similarSpecies: [spotted-joker, yellow-pansy, african-monarch]
  feeding: >-
    Caterpillars shelter in silk tents on daisies, thistles, mallows and many other plants. Adults
    are equally unfussy about nectar.
  behaviour: >-
    A restless migrant that breeds wherever rain has brought new growth. Males defend bare spots and
    hilltops late in the afternoon.
  habitat: >-
    Any open, sunny ground.
  conservation: >-
    The most widely distributed butterfly in the world, plentiful in some years and scarce in
    others.
  fieldNotes: >-
    Salmon-orange with irregular black marks and white-spotted black wing tips; the marbled
    underside has a row of small eyespots. The spotted joker has no white in its wing tips. Possible
    in any month on verges and camp lawns, especially in spring and autumn.

- id: spotted-joker
  commonName: Spotted Joker
  scientificName: Byblia ilithyia
  otherNames: [Joker]
  category: insect
  family: Nymphalidae
  sizeClass: m
  otherSizeClass: l
  colours: [orange, black, brown]
  habitats: [grassland, woodland, mopane, camp]
  activity: day
  similarSpecies: [painted-lady, dancing-acraea]
  feeding: >-
    Caterpillars eat the stinging leaves of Tragia creepers. Adults are drawn to fermenting fruit,
    sap and damp earth.
  behaviour: >-
    Keeps low, weaving between grass stems and settling often with wings half open.
  habitat: >-
    Grassy plains and open thornveld.
  conservation: >-
    Widespread in the drier parts of Africa and India, and in no danger.
  fieldNotes: >-
    Rich orange with black bands and a line of small black dots across the hindwing, missing in the
    very similar common joker. The underside is banded with cream, on a rusty ground in winter. Look
    along grassy verges on the central plains, mainly in late summer.

- id: dancing-acraea
  commonName: Dancing Acraea
  scientificName: Telchinia serena
  otherNames: [Small orange acraea, Dancing telchinia, Dancing amber]
  scientificSynonyms: [Acraea serena, Acraea eponina, Hyalites eponina]
  category: insect
  family: Nymphalidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [orange, black, brown, yellow, tan]
  habitats: [grassland, woodland, riverine, camp]
  activity: day
  similarSpecies: [spotted-joker, african-monarch]
  feeding: >-
    The bristly caterpillars feed in clusters on Triumfetta, Hermannia and related herbs, and adults
    linger on flower heads.
  behaviour: >-
    Bobs along slowly just above the grass, protected by body fluids that birds find repellent.
    Several may roost together on one stem.
  habitat: >-
    Grassy woodland edges and river banks.
  conservation: >-
    Among Africa's most numerous butterflies, thriving on weedy, disturbed land.
  fieldNotes: >-
    Small and narrow-winged, orange with dark borders enclosing orange dots; females vary and may
    have partly transparent forewings. Jokers are broader-winged and more heavily barred. On the
    wing all year near rivers, with a peak towards the end of the rains.

- id: guineafowl-butterfly
  commonName: Guineafowl Butterfly
  scientificName: Hamanumida daedalus
  afrikaansName: Tarentaaltjie
  category: insect
  family: Nymphalidae
  iucn: LC
  sizeClass: l
  colours: [grey, white, brown, orange, black]
  habitats: [woodland, mopane, thicket, grassland, camp]
  activity: day
  feeding: >-
    Caterpillars, fringed with feathery spines, lie flat on the leaves of bushwillows and
    cluster-leafs. Adults suck fallen fruit and dung.
  behaviour: >-
    Glides a hand's breadth above the ground and lands on bare earth with its wings held flat.
  habitat: >-
    Dry bushwillow woodland with sandy openings.
  conservation: >-
    The only member of its genus, common in savannas across the continent.
  fieldNotes: >-
    Slate-grey and sprinkled with black-edged white dots, just like its namesake bird, with an
    orange-brown underside. Nothing else in the park shares the pattern. Flushes from gravel roads
    in front of the car, wherever bushwillows grow and in any month.

- id: foxy-charaxes
  commonName: Foxy Charaxes
  scientificName: Charaxes saturnus
  otherNames: [Foxy emperor, Koppie charaxes]
  scientificSynonyms: [Charaxes jasius saturnus]
  category: insect
  family: Nymphalidae
  iucn: LC
  sizeClass: l
  colours: [orange, brown, black, blue, white, red]
  habitats: [woodland, mopane, rocky, riverine, camp]
  activity: day
  similarSpecies: [painted-lady]
  feeding: >-
    Ignores flowers in favour of oozing sap, rotting fruit and carnivore droppings. The horned green
    caterpillar eats mopane, pod mahogany and other trees.
  behaviour: >-
    Extremely fast and pugnacious. Males hold hilltop territories and jostle other insects off food
    with the toughened edges of their wings.
  habitat: >-
    Woodland and koppies.
  conservation: >-
    Widespread in African savanna, and long treated as a race of the Mediterranean two-tailed pasha.
  fieldNotes: >-
    Large and blackish brown, with tawny wing bases, a broad orange band and orange edging. Each
    hindwing has two tails beside blue spots. The white-lined mosaic beneath rules out other orange
    butterflies. Watch at hilltop lookouts around midday, or under fruiting marulas in late summer.

- id: common-zebra-blue
  commonName: Common Zebra Blue
  scientificName: Leptotes pirithous
  otherNames: [Lang's short-tailed blue, Common blue]
  scientificSynonyms: [Syntarucus pirithous]
  category: insect
  family: Lycaenidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [blue, purple, brown, white, grey]
  habitats: [woodland, grassland, camp, water, riverine]
  activity: day
  feeding: >-
    The slug-shaped caterpillars eat the buds and young seeds of plumbago and many legumes.
  behaviour: >-
    Circles busily around its food plants. At rest it shuffles its hindwings so that the thread-like
    tails and eyespots look like a head.
  habitat: >-
    Bushveld, gardens and muddy puddle edges.
  conservation: >-
    Abundant from the Cape to southern Europe, breeding continuously where it is warm.
  fieldNotes: >-
    Thumbnail-sized, violet-blue above in males and browner in females, with wavy brown and white
    bars beneath. Other small blues tend to be spotted, although its closest relatives cannot be
    told apart in the field. Check flowering shrubs in camps on any sunny day.
