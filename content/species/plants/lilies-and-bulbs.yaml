- id: flame-lily
  commonName: Flame Lily
  scientificName: Gloriosa superba
  afrikaansName: Vlamlelie
  otherNames: [Gloriosa Lily, Climbing Lily, Glory Lily]
  scientificSynonyms: [Gloriosa virescens]
  category: plant
  family: Colchicaceae
  iucn: LC
  sizeClass: s
  colours: [red, yellow, orange, green]
  habitats: [thicket, woodland, riverine, rocky]
  similarSpecies: [blood-lily]
  warning: >-
    Every part, above all the tuber, contains colchicine and can kill if swallowed. Do not pick it;
    get emergency help after any suspected poisoning.
  feeding: >-
    Large butterflies pollinate it, and porcupines are reported to dig up the tubers unharmed.
  behaviour: >-
    Shoots from a tuber after the rains, clinging by tendrils at its leaf tips, and dies back in
    autumn.
  habitat: >-
    Bush margins and thickets, often on sandy soil.
  conservation: >-
    Secure in South Africa, but over-collected in parts of Asia.
  fieldNotes: >-
    Six wavy petals in red, orange or yellow sweep upwards like flames, above a ring of outstretched
    stamens. No other local flower has this shape. Watch roadside shrubs from November to March,
    especially in the south-west and around Punda Maria.

- id: blood-lily
  commonName: Blood Lily
  scientificName: Scadoxus multiflorus
  afrikaansName: Bloedblom
  otherNames: [Fireball Lily, Catherine Wheel]
  scientificSynonyms: [Haemanthus multiflorus]
  category: plant
  family: Amaryllidaceae
  sizeClass: xs
  otherSizeClass: s
  colours: [red, pink, green]
  habitats: [riverine, woodland, thicket, rocky]
  similarSpecies: [poison-bulb, flame-lily]
  warning: >-
    The bulb and leaves contain dangerous alkaloids. Keep children away from the berries too, and
    get emergency help if any part is swallowed.
  feeding: >-
    Butterflies and sunbirds visit the flowers, and birds and monkeys take the scarlet berries.
  behaviour: >-
    Dormant in winter, it sends up a single flower head with the first rains, usually ahead of the
    leaves.
  habitat: >-
    Leaf litter under trees, on river banks and among rocks.
  conservation: >-
    Widespread in Africa, although bulbs are dug out illegally for sale.
  fieldNotes: >-
    A red sphere of fine, spiky flowers, as big as a grapefruit, stands on a stalk that is often
    spotted at the base. Its leaves are broad and soft, unlike the poison bulb's stiff fan. Look in
    shade from October to December.

- id: poison-bulb
  commonName: Poison Bulb
  scientificName: Boophone disticha
  afrikaansName: Gifbol
  otherNames: [Century Plant, Tumbleweed, Sore-eye Flower, Bushman Poison Bulb]
  scientificSynonyms: [Boophane disticha]
  category: plant
  family: Amaryllidaceae
  sizeClass: xs
  colours: [pink, red, green, grey, brown]
  habitats: [grassland, rocky, woodland]
  similarSpecies: [blood-lily, river-lily]
  warning: >-
    Extremely poisonous: the bulb can cause hallucinations, coma and death. Do not touch it; even
    the flowers can irritate the eyes. Get emergency help if any part is swallowed.
  feeding: >-
    Bees and flies visit the flowers, but grazing animals leave the foliage untouched.
  behaviour: >-
    A round, pink to red flower head appears in spring, often after fire. It dries, enlarges and
    tumbles away, scattering seed.
  habitat: >-
    Open grassland and rocky slopes.
  conservation: >-
    Very long-lived and slow to mature, so harvesting has thinned populations outside reserves.
  fieldNotes: >-
    A perfectly flat fan of grey-green, often rippled leaves rises from a big, scaly bulb that sits
    half above ground. Blood lily shows no exposed bulb. Search recently burnt veld in the higher
    south-west from August to October.

- id: river-lily
  commonName: River Lily
  scientificName: Crinum macowanii
  afrikaansName: Rivierlelie
  otherNames: [River Crinum, Sabie Crinum, Pyjama Lily]
  category: plant
  family: Amaryllidaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [white, pink, green]
  habitats: [grassland, riverine, water, woodland]
  similarSpecies: [poison-bulb]
  warning: >-
    Like other crinum lilies, it should be treated as poisonous in every part, especially the bulb.
  feeding: >-
    Hawkmoths drink the nectar at dusk, and black-and-yellow lily borer caterpillars tunnel into the
    leaves.
  behaviour: >-
    Flowers from a very large bulb between October and December. Its fleshy seeds sprout almost as
    soon as they drop.
  habitat: >-
    Vleis, stream sides and seasonally wet grassland.
  conservation: >-
    Becoming scarcer outside protected areas, where the bulbs are dug up for trade.
  fieldNotes: >-
    A stout stalk carries a cluster of big, nodding, white or pink-striped trumpets with black
    anthers. The wavy, strap-shaped leaves sprawl in a rosette, unlike the poison bulb's flat fan.
    Scan damp hollows soon after the first heavy rains.
