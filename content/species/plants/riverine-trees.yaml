- id: jackalberry
  commonName: Jackalberry
  scientificName: Diospyros mespiliformis
  afrikaansName: Jakkalsbessie
  otherNames: [African Ebony, Jackal-berry, Transvaal Ebony]
  category: plant
  family: Ebenaceae
  iucn: LC
  sizeClass: xl
  colours: [green, black, grey, yellow, brown]
  habitats: [riverine, woodland, camp, water]
  similarSpecies: [nyala-tree, natal-mahogany, african-mangosteen]
  feeding: >-
    Parrots, green pigeons, baboons and nyala eat the fruit, and its seeds turn up in jackal
    droppings.
  behaviour: >-
    Old leaves yellow and fall in spring just as reddish new ones appear. Only female trees bear the
    round, yellowish winter fruit.
  habitat: >-
    River banks and, further from water, large termite mounds.
  conservation: >-
    Added to South Africa's list of protected trees in 2022 as a keystone species.
  fieldNotes: >-
    A tall, heavy tree with a blackish trunk that looks dusted with ash. Its dense crown is made of
    simple, oblong, slightly wavy leaves; nyala tree and Natal mahogany have leaflets. It grows
    along nearly every river, magnificently so near Shingwedzi.

- id: sausage-tree
  commonName: Sausage Tree
  scientificName: Kigelia africana
  afrikaansName: Worsboom
  scientificSynonyms: [Kigelia pinnata]
  category: plant
  family: Bignoniaceae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [green, red, grey, brown, purple]
  habitats: [riverine, woodland, camp, water]
  similarSpecies: [natal-mahogany, sjambok-pod]
  warning: >-
    The fruit is poisonous, especially when green, and a falling one can cause serious injury.
  feeding: >-
    Bats, sunbirds and baboons take the nectar, and impala and kudu wait beneath for fallen flowers.
    Porcupines gnaw the fruit.
  behaviour: >-
    Big, velvety maroon trumpets open at night from August to October, around the time the leaves
    are replaced.
  habitat: >-
    Floodplains and the deep soil beside watercourses.
  conservation: >-
    Widespread in Africa and safe in the park, though seedlings are heavily browsed.
  fieldNotes: >-
    Grey-brown fruits weighing several kilograms hang on rope-like stalks, so avoid parking
    underneath. Without them, its stiff, rough, yellowish-green leaflets distinguish it from the
    darker Natal mahogany. Look along the Sabie River and in the grounds of Skukuza camp.

- id: matumi
  commonName: Matumi
  scientificName: Breonadia salicina
  afrikaansName: Mingerhout
  otherNames: [African Teak, Wild Oleander]
  scientificSynonyms: [Adina microcephala, Breonadia microcephala]
  category: plant
  family: Rubiaceae
  iucn: LC
  sizeClass: xl
  colours: [green, grey, brown]
  habitats: [riverine, water]
  similarSpecies: [quinine-tree, water-elder, water-berry]
  feeding: >-
    Seldom browsed, but its flowers feed insects and its crown shelters roosting waterbirds.
  behaviour: >-
    Evergreen, bearing small, scented balls of yellowish to pale mauve flowers in summer. The small,
    windborne seeds lodge in rock cracks.
  habitat: >-
    At the very edge of permanent rivers, or on bedrock in midstream.
  conservation: >-
    A protected tree, once felled for timber; silt that buries rocky river beds hinders its
    seedlings.
  fieldNotes: >-
    An upright tree with long, narrow, glossy leaves set in whorls, usually of four, each with a
    pale midrib. Quinine tree is similar but has milky sap and berries. See it from the bridges over
    the Sabie and Olifants rivers.

- id: african-mangosteen
  commonName: African Mangosteen
  scientificName: Garcinia livingstonei
  afrikaansName: Laeveldse geelmelkhout
  otherNames: [Lowveld Mangosteen, Imbe]
  category: plant
  family: Clusiaceae
  sizeClass: l
  otherSizeClass: m
  colours: [green, orange, grey]
  habitats: [riverine, thicket, camp]
  similarSpecies: [jackalberry, red-milkwood, bushveld-gardenia]
  feeding: >-
    Monkeys, baboons and birds strip the fruit, and elephants browse the tough foliage.
  behaviour: >-
    Slow-growing and evergreen. Nectar-rich greenish flowers cluster on old wood in spring, and
    orange fruits ripen by early summer.
  habitat: >-
    Riverine bush and nearby sandy flats.
  conservation: >-
    Not threatened, although tied here to a narrow ribbon of habitat that floods can scour.
  fieldNotes: >-
    Stiff branches jut out at sharp angles, giving a spiky outline unlike the rounded jackalberry.
    The leathery, pale-veined leaves usually come in threes, and wounds bleed yellow sap. Search the
    river roads below Skukuza and at Pafuri.

- id: quinine-tree
  commonName: Quinine Tree
  scientificName: Rauvolfia caffra
  afrikaansName: Kinaboom
  scientificSynonyms: [Rauwolfia caffra]
  category: plant
  family: Apocynaceae
  sizeClass: xl
  otherSizeClass: l
  colours: [green, white, grey, tan]
  habitats: [riverine, water, camp]
  similarSpecies: [matumi, lowveld-toad-tree]
  warning: >-
    The fruit may be poisonous, so keep it away from children. Despite its name, the tree is of no
    use against malaria.
  feeding: >-
    Vervet monkeys eat the leaves, flowers and fruit; bushbabies and hornbills also take the
    berries.
  behaviour: >-
    Fast-growing, with dense heads of little white flowers from winter to spring. Its white-spotted
    green fruits wrinkle and blacken.
  habitat: >-
    Wooded stream banks and springs with permanent groundwater.
  conservation: >-
    Scarce in this dry park, and often stripped of bark outside it.
  fieldNotes: >-
    Shiny, lance-shaped leaves radiate in whorls over a pale, corky trunk. It has a broader crown
    than matumi, and fleshy fruit in place of dry flower balls. Look by perennial streams in the
    south-west and far north.

- id: lowveld-toad-tree
  commonName: Lowveld Toad Tree
  scientificName: Tabernaemontana elegans
  afrikaansName: Laeveldse paddaboom
  otherNames: [Toad Tree]
  scientificSynonyms: [Conopharyngia elegans]
  category: plant
  family: Apocynaceae
  iucn: LC
  sizeClass: m
  colours: [green, white, orange, tan]
  habitats: [riverine, thicket, rocky, camp]
  similarSpecies: [quinine-tree]
  feeding: >-
    Baboons, monkeys, hornbills and white-eyes dig the orange pulp out of split fruits.
  behaviour: >-
    Fragrant white flowers, twisted like small propellers, open from spring into summer. The leaves
    turn yellow before dropping.
  habitat: >-
    River fringes and bush at the foot of rocky hills.
  conservation: >-
    Patchily distributed in the Lowveld, but not considered to be at risk.
  fieldNotes: >-
    Paired grey-green fruits covered in pale warts look just like two toads sitting back to back.
    The bark is corky and the large, glossy leaves are in opposite pairs, not whorls as in quinine
    tree. Best seen around Punda Maria and Pafuri.

- id: water-berry
  commonName: Water Berry
  scientificName: Syzygium cordatum
  afrikaansName: Waterbessie
  otherNames: [Umdoni, Waterwood]
  category: plant
  family: Myrtaceae
  iucn: LC
  sizeClass: l
  colours: [green, white, purple, pink]
  habitats: [riverine, water]
  similarSpecies: [matumi, water-elder]
  feeding: >-
    Turacos, monkeys and bushbabies eat the berries, and the flowers hum with bees.
  behaviour: >-
    An evergreen with reddish young growth. Fluffy cream or pinkish flowers, borne mainly from
    August to November, become deep purple fruits.
  habitat: >-
    Stream sides, seeps and swampy hollows.
  conservation: >-
    Its roots bind wet banks, and it declines wherever wetlands are drained. It copes with
    waterlogging that would kill most trees.
  fieldNotes: >-
    Rounded, blue-green leaves clasp the square twigs in stalkless pairs, rather like those of a
    young gum tree; matumi leaves are long and narrow. It is a sure sign of water, found mainly
    along streams near Pretoriuskop.

- id: water-elder
  commonName: Water Elder
  scientificName: Nuxia oppositifolia
  afrikaansName: Watervlier
  otherNames: [Water Nuxia]
  category: plant
  family: Stilbaceae
  sizeClass: m
  colours: [green, white, grey]
  habitats: [riverine, water]
  similarSpecies: [matumi, river-bushwillow, potato-bush]
  feeding: >-
    Bushbuck and other riverside browsers nibble the leaves, while bees and butterflies visit the
    flowers.
  behaviour: >-
    Keeps its leaves all year and bears small clusters of tiny white flowers through spring and
    summer.
  habitat: >-
    Among reeds and rocks in river beds, with its roots in wet ground.
  conservation: >-
    Bends and resprouts after floods, but suffers when rivers stop flowing for long.
  fieldNotes: >-
    A slender, many-stemmed, willowy shrub with narrow, pale green leaves in opposite pairs, bluntly
    toothed towards the tip. Young matumi has larger, glossier leaves in whorls. Low-water bridges
    across the Sabie give the closest views.

- id: white-stinkwood
  commonName: White Stinkwood
  scientificName: Celtis africana
  afrikaansName: Witstinkhout
  otherNames: [Camdeboo Stinkwood]
  scientificSynonyms: [Celtis kraussiana]
  category: plant
  family: Cannabaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [green, grey, white]
  habitats: [riverine, rocky]
  similarSpecies: [cape-ash, buffalo-thorn]
  feeding: >-
    Bulbuls, barbets and mousebirds eat the berries, and snout butterfly caterpillars feed on the
    leaves.
  behaviour: >-
    Deciduous, flushing a tender pale green in spring along with inconspicuous flowers. Small
    yellowish fruits follow on long stalks.
  habitat: >-
    Sheltered ravines, boulder slopes and moist stream banks.
  conservation: >-
    Abundant in cooler uplands, and marginal in the hot Lowveld.
  fieldNotes: >-
    Smooth, pale grey bark and lopsided leaves, three-veined from the base and toothed in their
    upper part, identify it. Buffalo thorn has similar veins but is armed. Rare in Kruger, it is
    most likely in the hills of the south-west.

- id: red-milkwood
  commonName: Red Milkwood
  scientificName: Mimusops zeyheri
  afrikaansName: Moepel
  otherNames: [Transvaal Red Milkwood]
  category: plant
  family: Sapotaceae
  sizeClass: l
  otherSizeClass: xl
  colours: [green, orange, grey]
  habitats: [riverine, rocky]
  similarSpecies: [lowveld-milkberry, african-mangosteen, jackalberry]
  feeding: >-
    Green pigeons, monkeys and baboons gather for the fruit, and bushpigs clear up underneath.
  behaviour: >-
    A slow evergreen with starry, scented, cream flowers in summer. The oval fruits ripen
    yellow-orange from autumn onwards. Their seeds are hard and polished brown.
  habitat: >-
    Wooded rocky slopes, ravines and river margins.
  conservation: >-
    Local in the park, persisting where rocks or damp ground keep fire away.
  fieldNotes: >-
    A dense, dark crown of glossy leaves, with rusty hairs on the youngest shoots and milky sap.
    Lowveld milkberry has smaller leaves gathered in rosettes. Look among the hills around Punda
    Maria and in south-western ravines.
