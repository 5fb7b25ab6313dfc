- id: annual-wild-dagga
  commonName: Annual Wild Dagga
  scientificName: Leonotis nepetifolia
  otherNames: [Lion's Ear, Klipdagga, Christmas Candlestick]
  category: plant
  family: Lamiaceae
  sizeClass: s
  otherSizeClass: m
  colours: [orange, green, brown]
  habitats: [riverine, woodland, grassland, camp]
  similarSpecies: [wild-foxglove]
  feeding: >-
    Sunbirds cling to the stems to probe the curved flowers, and bees also take the nectar.
  behaviour: >-
    Shoots up to head height in one season, flowers in late summer and autumn, then dies.
  habitat: >-
    Road verges, river banks and disturbed soil under trees.
  conservation: >-
    A weedy plant of warm regions worldwide, in no need of protection.
  fieldNotes: >-
    Spiky balls, sprouting furry orange tubes, are threaded at intervals on a tall, square stem.
    Wild foxglove is similar in height but has mauve bells. The dry brown globes stand through
    winter along river roads all over the park.

- id: baboons-tail
  commonName: Baboon's Tail
  scientificName: Xerophyta retinervis
  afrikaansName: Bobbejaanstert
  otherNames: [Black-stick Lily, Monkey's Tail]
  scientificSynonyms: [Vellozia retinervis]
  category: plant
  family: Velloziaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [black, brown, purple, green, white]
  habitats: [rocky, grassland, woodland]
  feeding: >-
    Bees collect pollen from the flowers; the tough leaves are rarely grazed.
  behaviour: >-
    Dries out in winter and revives with rain. Scented mauve or white flowers appear in spring, most
    freely after fire.
  habitat: >-
    Rock sheets and stony ridges with very thin soil.
  conservation: >-
    Well insulated against burning, but extremely slow-growing and seldom survives being moved.
  fieldNotes: >-
    Blackened, fibrous stumps, each with a tuft of grassy leaves, stick up like the tails of
    baboons. They can be mistaken for burnt grass tussocks until the lily-like flowers open. Look on
    rocky ground in the south-west from September to November.

- id: bushveld-carpet-flower
  commonName: Bushveld Carpet Flower
  scientificName: Aptosimum lineare
  otherNames: [Veld Violet, Carpet Flower]
  category: plant
  family: Scrophulariaceae
  sizeClass: xs
  colours: [purple, blue, green]
  habitats: [woodland, mopane, grassland]
  similarSpecies: [pink-devils-thorn]
  feeding: >-
    Small insects crawl into the tubular flowers. This guide has no reliable record of mammals
    eating the leaves.
  behaviour: >-
    A dwarf perennial that forms low cushions or tufts, blooming from spring into autumn.
  habitat: >-
    Bare, sandy or gravelly patches in dry bushveld.
  conservation: >-
    Not threatened, and favoured by grazing that keeps the ground open.
  fieldNotes: >-
    Deep blue-violet trumpets with darker throat marks nestle low in a tuft of long, narrow leaves.
    Pink devil's thorn also hugs the ground, but trails widely and has lobed foliage. Look straight
    down at the edges of gravel roads.

- id: devils-claw
  commonName: Devil's Claw
  scientificName: Harpagophytum zeyheri
  afrikaansName: Duiwelsklou
  otherNames: [Grapple Plant]
  category: plant
  family: Pedaliaceae
  sizeClass: xs
  colours: [pink, purple, green, grey, yellow]
  habitats: [woodland, grassland, mopane]
  similarSpecies: [pink-devils-thorn, wild-foxglove]
  feeding: >-
    Porcupines and duiker dig for the tubers, and large bees pollinate the flowers.
  behaviour: >-
    Trailing stems grow each summer from a deep, water-storing root. The woody fruits travel hooked
    to animals' feet.
  habitat: >-
    Open, sandy ground with sparse grass.
  conservation: >-
    Wild tubers are dug on a large scale elsewhere in southern Africa, and harvesting is regulated.
  fieldNotes: >-
    Pink to purple trumpets with yellowish throats lie among greyish, lobed leaves. The flattened
    fruit is edged with short, hooked arms, where pink devil's thorn has just two upright spikes.
    Search sandy verges in the west and north in midsummer.

- id: devils-thorn
  commonName: Devil's Thorn
  scientificName: Tribulus terrestris
  afrikaansName: Dubbeltjie
  otherNames: [Puncture Vine, Caltrop, Common Dubbeltjie]
  category: plant
  family: Zygophyllaceae
  iucn: LC
  sizeClass: xs
  colours: [yellow, green]
  habitats: [grassland, woodland, mopane, camp]
  similarSpecies: [pink-devils-thorn]
  warning: >-
    Wilted plants can become poisonous and cause liver damage in livestock. The spiny fruits pierce
    bare feet.
  feeding: >-
    Impala and warthogs graze the young growth, and bees and ants visit the flowers.
  behaviour: >-
    An annual that germinates with the first rain and can set seed within weeks. Buried seed stays
    viable for years.
  habitat: >-
    Trampled ground near waterholes, along roads and in camps.
  conservation: >-
    A pioneer that covers bare soil, becoming especially abundant after drought.
  fieldNotes: >-
    Flat mats of small, feathery leaves are dotted with five-petalled yellow flowers. The fruit
    breaks into hard, spiny wedges that punish bare feet; pink devil's thorn has a disc instead. It
    can turn overgrazed plains yellow in early summer.

- id: pink-devils-thorn
  commonName: Pink Devil's Thorn
  scientificName: Dicerocaryum senecioides
  afrikaansName: Elandsdoring
  otherNames: [Boot Protectors, Stud Thorn]
  scientificSynonyms: [Sesamum senecioides]
  category: plant
  family: Pedaliaceae
  sizeClass: xs
  colours: [pink, purple, green]
  habitats: [grassland, woodland, mopane]
  similarSpecies: [devils-claw, devils-thorn, wild-foxglove]
  feeding: >-
    Bees push into the flowers, and antelope carry the fruits away embedded in their hooves.
  behaviour: >-
    Long runners spread from a perennial taproot and flower all summer. The leaves turn slimy when
    wet.
  habitat: >-
    Sandy, open veld and disturbed roadsides.
  conservation: >-
    Common, and useful in binding loose sand. It tolerates trampling that kills taller plants.
  fieldNotes: >-
    Pink, foxglove-like flowers with a long lower lip stand singly above a mat of small, lobed
    leaves. The fruit is a hard disc with two upright spikes, without the hooks of devil's claw.
    Look on sandy verges in the western granite country.

- id: wild-foxglove
  commonName: Wild Foxglove
  scientificName: Ceratotheca triloba
  afrikaansName: Wildevingerhoedjie
  otherNames: [South African Foxglove]
  scientificSynonyms: [Sesamum trilobum]
  category: plant
  family: Pedaliaceae
  sizeClass: s
  colours: [pink, purple, white, green]
  habitats: [grassland, woodland, rocky, camp]
  similarSpecies: [pink-devils-thorn, annual-wild-dagga]
  feeding: >-
    Carpenter bees are the main visitors; the rank-smelling leaves are seldom browsed.
  behaviour: >-
    A quick annual, flowering from the bottom of the spike upwards through summer and autumn. Each
    capsule ends in two horns.
  habitat: >-
    Disturbed, sandy soil and rocky grassland.
  conservation: >-
    Benefits from road grading, which opens up ground for its seeds.
  fieldNotes: >-
    Tall, softly hairy stems carry drooping, mauve or white bells with fine purple lines in the
    throat. Pink devil's thorn has similar flowers but creeps. A relative of sesame and not a true
    foxglove, it lines southern roads in late summer.

- id: leopard-orchid
  commonName: Leopard Orchid
  scientificName: Ansellia africana
  afrikaansName: Luiperdorgidee
  otherNames: [Tiger Orchid, Tree Orchid]
  scientificSynonyms: [Ansellia gigantea]
  category: plant
  family: Orchidaceae
  iucn: VU
  sizeClass: s
  otherSizeClass: xs
  colours: [yellow, green, brown]
  habitats: [riverine, woodland, mopane, camp]
  feeding: >-
    Bees pollinate the scented flowers, and ants collect sugary drops from the buds.
  behaviour: >-
    Perches on trees without feeding on them, trapping fallen leaves in a basket of upright roots.
    It flowers from winter into early summer.
  habitat: >-
    Forks of large trees, living or dead, in hot river valleys.
  conservation: >-
    Declining across Africa through collecting and the loss of its host trees.
  fieldNotes: >-
    A big clump of cane-like stems and strap leaves high on a branch, with sprays of yellow flowers,
    plain or spotted brown. Mistletoes are twiggier and have no canes. Scan leadwoods, apple-leafs
    and jackalberries along rivers and in camps.

- id: silky-burweed
  commonName: Silky Burweed
  scientificName: Kyphocarpa angustifolia
  scientificSynonyms: [Cyphocarpa angustifolia]
  category: plant
  family: Amaranthaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [white, green, tan]
  habitats: [grassland, woodland, mopane]
  similarSpecies: [cats-tail, sleepy-morning]
  feeding: >-
    Small insects visit the flowers, and passing mammals carry off the burs in their coats.
  behaviour: >-
    An upright annual that flowers from midsummer into autumn, drying to a pale straw colour.
  habitat: >-
    Bare, disturbed or heavily grazed ground in open bushveld.
  conservation: >-
    A native pioneer that gives way as the grass cover recovers.
  fieldNotes: >-
    Silky, cream bottlebrushes top thin, knee-high stems, with fine spines hidden in the wool. It
    could pass for a grass such as cat's tail, but its narrow leaves grow in opposite pairs. Watch
    gravel road edges late in the rainy season.

- id: yellow-justicia
  commonName: Yellow Justicia
  scientificName: Justicia flava
  afrikaansName: Geelgarnaalbos
  category: plant
  family: Acanthaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [yellow, green]
  habitats: [woodland, riverine, thicket, grassland, camp]
  similarSpecies: [sleepy-morning]
  feeding: >-
    Butterflies and bees come constantly for nectar, and impala and kudu browse the soft shoots.
  behaviour: >-
    An upright, branching perennial that blooms for as long as the soil stays moist. Ripe capsules
    snap open to throw their seeds.
  habitat: >-
    Light shade under thorn trees, and on disturbed verges.
  conservation: >-
    Widespread in Africa and tolerant of both grazing and trampling.
  fieldNotes: >-
    Small, two-lipped yellow flowers peep from a leafy, hairy spike at each stem tip. Sleepy morning
    has tinier, regular flowers in knots along the stem. Patches are common beside southern and
    central roads from November to May.
