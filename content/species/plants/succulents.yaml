- id: impala-lily
  commonName: Impala Lily
  scientificName: Adenium multiflorum
  afrikaansName: Impalalelie
  otherNames: [Sabi Star, Desert Rose]
  scientificSynonyms: [Adenium obesum var. multiflorum]
  category: plant
  family: Apocynaceae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [pink, white, red, grey, green]
  habitats: [camp, rocky, woodland, mopane]
  similarSpecies: [kudu-lily, summer-impala-lily]
  warning: >-
    All parts, especially the sap, contain heart poisons that can kill. Keep children from picking
    or chewing the plants in camp gardens. Get emergency help if any part is swallowed.
  feeding: >-
    Despite its poison, antelope sometimes nibble it and baboons dig at the swollen base.
  behaviour: >-
    Stores water in a fat stem and flowers while leafless, from May to September. Paired, horn-like
    pods release tufted seeds.
  habitat: >-
    Hot, dry, sandy or rocky ground and brackish flats.
  conservation: >-
    Collectors have depleted it outside reserves, making Kruger a stronghold.
  fieldNotes: >-
    Looks like a tiny baobab covered with white stars, each edged in crinkled crimson. Kudu lily has
    long spines, and summer impala lily has plain pink flowers. It grows wild mainly in the north,
    and Shingwedzi, Letaba and Skukuza camps have fine winter displays.

- id: summer-impala-lily
  commonName: Summer Impala Lily
  scientificName: Adenium swazicum
  afrikaansName: Somerimpalalelie
  otherNames: [Swazi Lily]
  scientificSynonyms: [Adenium boehmianum var. swazicum]
  category: plant
  family: Apocynaceae
  sizeClass: xs
  otherSizeClass: s
  colours: [pink, purple, green, grey]
  habitats: [woodland, grassland]
  similarSpecies: [impala-lily, kudu-lily]
  isLocationSensitive: true
  warning: >-
    Treat every part as dangerously poisonous. The sap of its close relative, the impala lily,
    contains heart poisons. Get emergency help if any part is swallowed.
  feeding: >-
    Long-tongued insects pollinate the flowers. Impala are reported to browse it despite the toxic
    sap.
  behaviour: >-
    Most of the plant is an underground tuber. It flowers in full leaf, from about January to April.
  habitat: >-
    Bushveld; no further detail is given, to protect wild plants.
  conservation: >-
    Listed nationally as Vulnerable, having lost ground to farming and illegal collecting.
  fieldNotes: >-
    A low succulent with evenly pink or mauve flowers, darker in the throat, among long, narrow,
    often folded leaves. The impala lily is taller and bears red-edged white flowers on bare winter
    stems. Its whereabouts are withheld because of plant poaching.

- id: kudu-lily
  commonName: Kudu Lily
  scientificName: Pachypodium saundersii
  afrikaansName: Koedoelelie
  otherNames: [Star of the Lundi]
  scientificSynonyms: [Pachypodium lealii subsp. saundersii]
  category: plant
  family: Apocynaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [white, pink, grey, green]
  habitats: [rocky, camp]
  similarSpecies: [impala-lily, summer-impala-lily]
  warning: >-
    The plant is poisonous, and the long spines cause painful wounds.
  feeding: >-
    Moths and other insects visit the flowers; fierce spines and bitter sap put off most browsers.
  behaviour: >-
    White flowers, tinged pink or purple outside, open in autumn and early winter as the leaves
    fall. Paired, horn-shaped pods then release silky-tufted seeds.
  habitat: >-
    Sunny rock crevices in dry woodland.
  conservation: >-
    Coveted by succulent collectors, so international trade is regulated under CITES.
  fieldNotes: >-
    A swollen, silvery base sends up narrow branches armed with long, paired spines, which impala
    lilies never have. It grows wild in the Lebombo range and on northern ridges, but is far easier
    to see in camp rockeries.

- id: mountain-aloe
  commonName: Mountain Aloe
  scientificName: Aloe marlothii
  afrikaansName: Bergaalwyn
  otherNames: [Flat-flowered Aloe]
  category: plant
  family: Asphodelaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [green, grey, orange, yellow, red, brown]
  habitats: [rocky, woodland, camp, grassland]
  similarSpecies: [chabauds-aloe]
  feeding: >-
    Sunbirds, orioles, weavers and baboons take the winter nectar, and kudu and elephant eat the
    leaves in drought.
  behaviour: >-
    Grows one unbranched stem, skirted with dead leaves. A branched flower head appears between May
    and September.
  habitat: >-
    Rocky hills and warm, open slopes.
  conservation: >-
    Common outside the park, but within it large browsers largely confine it to steep ground.
  fieldNotes: >-
    A tall aloe with huge, grey-green leaves that are prickly on both faces. Its orange flower
    spikes slant almost horizontally. Chabaud's aloe is stemless and smooth-leaved. Look in the
    hills near Berg-en-Dal, along the Lebombos and in camp gardens.

- id: chabauds-aloe
  commonName: Chabaud's Aloe
  scientificName: Aloe chabaudii
  afrikaansName: Grysaalwyn
  otherNames: [Grey Aloe, Dwala Aloe]
  category: plant
  family: Asphodelaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [grey, green, red, pink, orange]
  habitats: [rocky, camp, woodland]
  similarSpecies: [mountain-aloe]
  feeding: >-
    White-bellied and scarlet-chested sunbirds probe the flowers, and bees collect the pollen.
  behaviour: >-
    Divides into spreading colonies of rosettes, which send up much-branched flower stalks in autumn
    and winter. Each flower tube is pinched just above its base.
  habitat: >-
    Shallow pockets of soil on bare rock.
  conservation: >-
    Not threatened, though like nearly all aloes it is covered by CITES trade controls.
  fieldNotes: >-
    Stemless clumps of smooth, grey-green leaves turn pinkish in sun and drought, and have only
    small teeth along the edges. Loose sprays of brick-red flowers differ from mountain aloe's dense
    spikes. Find it on northern and Lebombo outcrops, and planted in camps.

- id: giant-carrion-flower
  commonName: Giant Carrion Flower
  scientificName: Stapelia gigantea
  afrikaansName: Reuseaasblom
  otherNames: [Giant Stapelia, Starfish Flower, Toad Plant]
  scientificSynonyms: [Stapelia nobilis]
  category: plant
  family: Apocynaceae
  sizeClass: xs
  colours: [yellow, red, green, tan, purple]
  habitats: [rocky, woodland, thicket, camp]
  similarSpecies: [cactus-vine]
  feeding: >-
    Blowflies pollinate it and even lay eggs on the petals, but their maggots find nothing to eat.
  behaviour: >-
    Balloon-like buds open in late summer and autumn, giving off a stench of rotting meat.
  habitat: >-
    Among rocks or in the light shade of shrubs in dry bush.
  conservation: >-
    The most widespread stapelia, and secure despite some collecting.
  fieldNotes: >-
    A hairy, plate-sized starfish of a flower, pale yellow with fine crimson wrinkles, lies beside a
    clump of soft, four-angled stems. These stand upright and never climb as cactus vine does. Hard
    to spot from a car, so check camp rockeries.

- id: mother-in-laws-tongue
  commonName: Mother-in-law's Tongue
  scientificName: Sansevieria hyacinthoides
  afrikaansName: Skoonma-se-tong
  otherNames: [Bowstring Hemp, Snake Plant]
  scientificSynonyms: [Dracaena hyacinthoides]
  category: plant
  family: Asparagaceae
  sizeClass: s
  otherSizeClass: xs
  colours: [green, white, orange, grey]
  habitats: [thicket, woodland, rocky, riverine, camp]
  similarSpecies: [chabauds-aloe]
  warning: >-
    Its close relative, the house plant of the same name, can cause mouth irritation and vomiting if
    chewed. Treat this one with the same care.
  feeding: >-
    Elephants chew the leaves and spit out wads of fibre, and birds eat the orange berries.
  behaviour: >-
    Spreads by creeping rootstocks. Spikes of spidery cream flowers open towards evening after rain,
    scented for moths.
  habitat: >-
    Dry shade under trees, in thickets and on termite mounds.
  conservation: >-
    Common and drought-proof, though harvested for fibre outside reserves.
  fieldNotes: >-
    Stiff, flat, upright leaves are mottled with paler bands and edged with a thin reddish line.
    They have no teeth, unlike an aloe's. Colonies are easiest to see beneath riverside bush clumps
    in winter, when the grass has died down.
