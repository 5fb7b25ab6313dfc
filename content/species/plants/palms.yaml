- id: lala-palm
  commonName: Lala Palm
  scientificName: Hyphaene coriacea
  afrikaansName: Lalapalm
  otherNames: [Ilala Palm, Fan Palm, Vegetable Ivory Palm]
  scientificSynonyms: [Hyphaene natalensis]
  category: plant
  family: Arecaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [green, grey, brown]
  habitats: [grassland, riverine, mopane, water, camp, woodland]
  similarSpecies: [wild-date-palm]
  feeding: >-
    Elephants and baboons eat the fruit and spread the seeds; palm swifts glue their nests to the
    fronds.
  behaviour: >-
    Suckers into clumps. Female plants carry shiny brown, pear-shaped fruits that take about two
    years to ripen.
  habitat: >-
    Vleis, drainage lines and river flats, especially on basalt.
  conservation: >-
    Survives fire and browsing well, though elephants keep many clumps low.
  fieldNotes: >-
    Stiff, grey-green, fan-shaped leaves on black-thorned stalks separate it at once from the
    feathery wild date palm. The seed has a hard white core known as vegetable ivory. Common on the
    northern plains, and in Letaba and Shingwedzi camps.

- id: wild-date-palm
  commonName: Wild Date Palm
  scientificName: Phoenix reclinata
  afrikaansName: Wildedadelboom
  otherNames: [Senegal Date Palm, Feather Palm]
  category: plant
  family: Arecaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [green, orange, brown, yellow]
  habitats: [riverine, water, camp]
  similarSpecies: [lala-palm]
  feeding: >-
    Monkeys, baboons, mousebirds and bulbuls eat the dates, and elephants tear out the fronds.
  behaviour: >-
    Forms clumps of slender, leaning stems. Cream flower sprays in spring become bunches of orange
    fruit on female plants. Male plants release clouds of dusty pollen.
  habitat: >-
    River banks, stream beds and springs.
  conservation: >-
    Its matted roots hold banks together, and it resprouts after floods.
  fieldNotes: >-
    The only native palm here with arching, glossy green, feather-shaped fronds; lala palm has fans.
    The lowest leaflets are reduced to needle-sharp spines. Look along the Sabie River and in the
    sandy stream beds of the south and centre.
