- id: common-ostrich
  commonName: Common Ostrich
  scientificName: Struthio camelus
  afrikaansName: Volstruis
  otherNames: [Ostrich]
  category: bird
  family: Struthionidae
  iucn: LC
  gbifTaxonKey: 2495150
  sizeClass: xl
  colours: [black, white, brown, grey]
  habitats: [grassland, mopane]
  activity: day
  feeding: >-
    Plucks leaves, flowers, pods and succulents, and swallows pebbles to grind them.
  behaviour: >-
    Several hens lay in one scrape, which the senior hen covers by day and the cock by night. His
    booming call can be mistaken for a distant lion.
  habitat: >-
    Open plains and low shrubveld with a long view.
  conservation: >-
    Many South African ostriches descend partly from farm stock bred for feathers.
  fieldNotes: >-
    The largest living bird cannot be confused with any other. Males are black with white plumes,
    and females and young are grey-brown. Thinly spread on the eastern plains, most reliably around
    Satara and north of Mopani.

- id: kori-bustard
  commonName: Kori Bustard
  scientificName: Ardeotis kori
  afrikaansName: Gompou
  category: bird
  family: Otididae
  iucn: NT
  gbifTaxonKey: 2474909
  sizeClass: xl
  colours: [brown, grey, white, tan]
  habitats: [grassland, mopane, woodland]
  activity: day
  similarSpecies: [black-bellied-bustard, secretarybird]
  feeding: >-
    Walks steadily through the veld taking locusts, beetles, lizards and seeds, and eats gum from
    thorn trees.
  behaviour: >-
    Among the heaviest of flying birds, it takes off reluctantly. Displaying males inflate the neck
    into a white puff and boom.
  habitat: >-
    Open, dry grassland with scattered trees.
  conservation: >-
    Collisions with power lines, hunting and bush thickening have reduced it outside large reserves.
  fieldNotes: >-
    Far bigger than any korhaan, with a thick, finely barred grey neck, a backward-pointing crest
    and black and white dappling on the wing. Resident on the plains from Lower Sabie to Satara and
    beyond, and drawn to burnt ground.

- id: black-bellied-bustard
  commonName: Black-bellied Bustard
  scientificName: Lissotis melanogaster
  afrikaansName: Langbeenkorhaan
  otherNames: [Black-bellied Korhaan]
  scientificSynonyms: [Eupodotis melanogaster]
  category: bird
  family: Otididae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [brown, tan, black, white]
  habitats: [grassland, woodland, mopane]
  activity: day
  similarSpecies: [red-crested-korhaan, kori-bustard]
  feeding: >-
    Picks grasshoppers, beetles and caterpillars off grass stems, with some flowers and berries.
  behaviour: >-
    From an anthill the male stretches up with a wheezy note, pulls his head down, waits, and
    finishes with a pop like a cork.
  habitat: >-
    Tall, moist grassland and grassy open woodland.
  conservation: >-
    Loses its cover where grassland is overgrazed or converted to sugar cane and timber.
  fieldNotes: >-
    Longer in neck and leg than Red-crested Korhaan, and without white chevrons on the back. A black
    line runs up the male's throat; the female's belly is white. Present all year, mainly in the
    south and centre; try Lower Sabie, Satara and Pretoriuskop.

- id: red-crested-korhaan
  commonName: Red-crested Korhaan
  scientificName: Lophotis ruficrista
  afrikaansName: Boskorhaan
  otherNames: [Red-crested Bustard, Suicide Bird]
  scientificSynonyms: [Eupodotis ruficrista]
  category: bird
  family: Otididae
  iucn: LC
  sizeClass: l
  colours: [brown, tan, black, grey, white]
  habitats: [woodland, mopane, grassland, thicket]
  activity: day
  similarSpecies: [black-bellied-bustard]
  feeding: >-
    Feeds on termites, beetles and ants, as well as seeds, berries and tree gum.
  behaviour: >-
    The male clicks and pipes ever louder, and may then fly straight up and tumble as if shot,
    opening his wings just above the ground.
  habitat: >-
    Dry thornveld and mopane scrub.
  conservation: >-
    Tolerates dense bush better than other bustards, and remains common on game and cattle ranches.
  fieldNotes: >-
    Both sexes have a black belly and cream V marks on the back, which Black-bellied Bustard lacks.
    The red crest is raised only in courtship. Common at roadsides through most of the park,
    displaying from spring.

- id: secretarybird
  commonName: Secretarybird
  scientificName: Sagittarius serpentarius
  afrikaansName: Sekretarisvoël
  otherNames: [Secretary Bird]
  category: bird
  family: Sagittariidae
  iucn: EN
  sizeClass: xl
  colours: [grey, black, white, orange]
  habitats: [grassland, woodland, mopane]
  activity: day
  similarSpecies: [kori-bustard]
  feeding: >-
    Stamps on grasshoppers, rodents, lizards and snakes with fast, accurate kicks, then swallows
    most of them whole.
  behaviour: >-
    Pairs stride many kilometres a day, some way apart, and return to roost on a flat-topped thorn
    tree.
  habitat: >-
    Open grassland and sparse savanna where the grass is not too tall.
  conservation: >-
    Declining quickly across Africa, including in Kruger, as open country is lost or overgrown by
    bush.
  fieldNotes: >-
    A grey bird of prey on stork-like legs, with black thighs, an orange face, loose head quills and
    long central tail feathers. Kori Bustard is brown. Now uncommon; try the plains near Satara and
    north of Lower Sabie.
