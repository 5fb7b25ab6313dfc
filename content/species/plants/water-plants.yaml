- id: blue-water-lily
  commonName: Blue Water Lily
  scientificName: Nymphaea nouchali
  afrikaansName: Blouwaterlelie
  otherNames: [Blue Lotus, Blue Waterlily]
  scientificSynonyms: [Nymphaea caerulea, Nymphaea capensis]
  category: plant
  family: Nymphaeaceae
  iucn: LC
  sizeClass: xs
  colours: [blue, purple, green, pink, yellow, white]
  habitats: [water]
  feeding: >-
    Pygmy geese eat the seeds, bees gather pollen, and jacanas hunt insects across the pads.
  behaviour: >-
    Roots in the mud and flowers through spring and summer, each bloom opening in the morning and
    closing in the afternoon.
  habitat: >-
    Still water in dams, pans and quiet river pools.
  conservation: >-
    Can be crowded out by invasive water lettuce and water hyacinth.
  fieldNotes: >-
    Starry blue, mauve or pinkish flowers with golden centres stand above round, floating leaves
    slit to the middle. Alien water hyacinth has flower spikes and swollen leaf stalks. Lake Panic
    hide near Skukuza gives close views on summer mornings.

- id: bulrush
  commonName: Bulrush
  scientificName: Typha capensis
  afrikaansName: Papkuil
  otherNames: [Cattail, Reedmace]
  scientificSynonyms: [Typha latifolia subsp. capensis]
  category: plant
  family: Typhaceae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [green, brown, tan]
  habitats: [water, riverine]
  similarSpecies: [lowveld-reed]
  feeding: >-
    Cane rats and porcupines eat the rootstocks, while weavers, bishops and crakes nest among the
    leaves.
  behaviour: >-
    Creeps through mud to form dense beds. Summer flower spikes later burst into masses of windborne
    fluff. The leaves turn brown in winter.
  habitat: >-
    Shallow, still or slow-moving water.
  conservation: >-
    Thrives where water is enriched with nutrients, and helps to filter it.
  fieldNotes: >-
    A velvety brown sausage on a straight stalk stands among long, flat, slightly twisted leaves
    that all rise from the base. Reeds differ in having leafy canes and feathery plumes. Look at dam
    margins and in river backwaters.

- id: lowveld-reed
  commonName: Lowveld Reed
  scientificName: Phragmites mauritianus
  afrikaansName: Laeveldfluitjiesriet
  otherNames: [Reed, Reed Grass]
  category: plant
  family: Poaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [green, tan, brown, yellow]
  habitats: [water, riverine]
  similarSpecies: [bulrush, yellow-thatching-grass]
  feeding: >-
    Elephant, buffalo and hippo feed on it in the dry season, and weavers hang their nests from the
    stems.
  behaviour: >-
    Long runners spread across wet sand. Buff plumes appear in autumn and early winter.
  habitat: >-
    Sandbanks and channels of the larger rivers.
  conservation: >-
    Traps silt and builds islands; big floods strip the beds, which then regrow within a few years.
  fieldNotes: >-
    A bamboo-like grass, often twice a person's height, with stiff, sharp-tipped leaves all the way
    up the cane. Bulrush has brown pokers and no side leaves. Reedbeds fill much of the Sabie,
    Crocodile and Letaba rivers, often hiding old buffalo bulls.
