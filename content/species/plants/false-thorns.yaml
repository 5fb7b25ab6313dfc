- id: broad-pod-albizia
  commonName: Broad-pod Albizia
  scientificName: Albizia forbesii
  afrikaansName: Breëpeulvalsdoring
  otherNames: [Broad-pod False-thorn]
  category: plant
  family: Fabaceae
  sizeClass: l
  colours: [green, white, grey]
  habitats: [riverine, woodland]
  similarSpecies: [bushveld-false-thorn, many-stemmed-albizia]
  feeding: >-
    Elephants and other browsers take the leaves, and ants visit a nectar gland on each leaf stalk.
  behaviour: >-
    White, pincushion-like flower heads arrive with the new foliage in October and November. The
    pods hang for months and fall unopened.
  habitat: >-
    Deep sand and the silty soil of river banks.
  conservation: >-
    Not considered threatened, although in South Africa it is limited to the warm north-east.
  fieldNotes: >-
    A thornless, feathery-leaved tree with somewhat drooping branches. Its broad, woody pods are
    ridged crosswise, quite unlike the thin, papery ones of bushveld false-thorn. It is most
    frequent in the south, particularly along the Sabie River and at Lower Sabie.

- id: bushveld-false-thorn
  commonName: Bushveld False-thorn
  scientificName: Albizia harveyi
  afrikaansName: Bleekblaarboom
  otherNames: [Common False-thorn, Sickle-leaved Albizia]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: l
  colours: [green, grey, white, brown]
  habitats: [woodland, grassland, mopane, riverine]
  similarSpecies: [broad-pod-albizia, weeping-wattle]
  feeding: >-
    With no thorns to protect them, the leaves are freely taken by giraffe, kudu, impala and
    elephant.
  behaviour: >-
    Fluffy cream heads open in October and November; thin, brown to purplish pods follow and hang
    into winter.
  habitat: >-
    Low-lying clay flats and the fringes of drainage lines.
  conservation: >-
    Resprouts strongly, persisting as knee-high coppice where fire and elephants prevent it from
    growing tall.
  fieldNotes: >-
    Resembles an acacia that has lost its thorns, with soft, greyish foliage and dark, vertically
    ridged bark. Each tiny leaflet is curved and pointed, whereas weeping wattle's are blunt. It is
    widespread, and easily found on the central plains near Satara.

- id: large-leaved-false-thorn
  commonName: Large-leaved False-thorn
  scientificName: Albizia versicolor
  afrikaansName: Grootblaarvalsdoring
  otherNames: [Large-leaved Albizia, Poison-pod Albizia]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [green, white, red, brown]
  habitats: [woodland]
  similarSpecies: [kiaat, broad-pod-albizia]
  warning: >-
    The pods and seeds, especially when young, contain a nerve poison that causes fatal convulsions
    in animals. Keep them away from children.
  feeding: >-
    Elephant and kudu browse the foliage. Wind-blown pods are notorious for killing cattle outside
    the park.
  behaviour: >-
    New leaves unfold coppery red. Large, creamy powder-puff flowers follow in early summer and
    wither quickly.
  habitat: >-
    Deep, sandy soil in open woodland with relatively good rainfall.
  conservation: >-
    Felled beyond reserves for a handsome timber that resembles kiaat.
  fieldNotes: >-
    A round-crowned tree with corky bark and broad, velvety leaflets, far bigger than those of other
    false-thorns. Its long, flat, glossy pods turn from yellow-green to chestnut, where kiaat has
    bristly discs. Look around Pretoriuskop and Punda Maria.

- id: many-stemmed-albizia
  commonName: Many-stemmed Albizia
  scientificName: Albizia petersiana
  afrikaansName: Meerstamvalsdoring
  otherNames: [Many-stemmed False-thorn, Nala Tree]
  scientificSynonyms: [Albizia evansii]
  category: plant
  family: Fabaceae
  sizeClass: l
  otherSizeClass: m
  colours: [green, grey]
  habitats: [thicket, woodland]
  similarSpecies: [bushveld-false-thorn, delagoa-thorn]
  feeding: >-
    Giraffe and kudu browse the crown, and elephants snap the stems to bring leaves within reach.
  behaviour: >-
    Sparse white flower heads with red stamen tubes appear in late spring, alongside coppery young
    leaves.
  habitat: >-
    Dry, low-lying flats with sandy or brackish soil, frequently beside Delagoa thorn.
  conservation: >-
    The local subspecies has a small range but is not regarded as threatened.
  fieldNotes: >-
    Many bare grey stems fan out from ground level, making a V shape that no other false-thorn
    shows. The leaflets are few, small and lopsided, and there are no thorns. It grows in localised
    groves in the south and centre, its outline clearest in winter.
