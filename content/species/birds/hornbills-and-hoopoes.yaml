- id: southern-ground-hornbill
  commonName: Southern Ground Hornbill
  scientificName: Bucorvus leadbeateri
  afrikaansName: Bromvoël
  otherNames: [Ground Hornbill, Thunderbird]
  scientificSynonyms: [Bucorvus cafer]
  category: bird
  family: Bucorvidae
  iucn: VU
  sizeClass: xl
  colours: [black, red]
  habitats: [woodland, grassland, mopane, riverine, thicket]
  activity: day
  feeding: >-
    Hunts on foot for insects, snakes, frogs, tortoises and mammals up to the size of a hare.
  behaviour: >-
    Family groups boom together at dawn. Only the dominant pair breeds, normally rearing a single
    chick with help from the rest.
  habitat: >-
    Savanna with short grass and very large hollow trees.
  conservation: >-
    Slow breeding, poison and the loss of nest trees have made Kruger its main South African refuge.
  fieldNotes: >-
    Turkey-sized and black, with a bare red face and throat, it resembles nothing else. Females have
    a blue throat patch, and white wingtips show in flight. Parties walk along roadsides throughout
    the park all year.

- id: southern-yellow-billed-hornbill
  commonName: Southern Yellow-billed Hornbill
  scientificName: Tockus leucomelas
  afrikaansName: Geelbekneushoringvoël
  otherNames: [Yellow-billed Hornbill, Flying Banana]
  scientificSynonyms: [Tockus flavirostris leucomelas]
  category: bird
  family: Bucerotidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [black, white, yellow, grey]
  habitats: [woodland, mopane, camp, grassland, thicket, riverine, rocky]
  activity: day
  similarSpecies: [southern-red-billed-hornbill, african-grey-hornbill]
  feeding: >-
    Collects termites, beetles, scorpions and fruit, mostly on the ground, tossing each item back
    into its throat.
  behaviour: >-
    Pairs cluck with heads bowed and wings spread. The female walls herself into a tree hole and
    moults there while the male feeds her through a slit.
  habitat: >-
    Dry thornveld and broad-leaved woodland.
  conservation: >-
    Common, though studies in the Kalahari show that its breeding fails as summers grow hotter.
  fieldNotes: >-
    Pied, with white-spotted wings and pinkish-red skin round the eye. The deep yellow bill
    separates it from the smaller red-billed species. One of the park's most visible birds, at every
    picnic site; please do not feed it.

- id: southern-red-billed-hornbill
  commonName: Southern Red-billed Hornbill
  scientificName: Tockus rufirostris
  afrikaansName: Rooibekneushoringvoël
  otherNames: [Red-billed Hornbill]
  scientificSynonyms: [Tockus erythrorhynchus, Tockus erythrorhynchus rufirostris]
  category: bird
  family: Bucerotidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [black, white, red, grey, orange]
  habitats: [mopane, woodland, camp, grassland, thicket, riverine]
  activity: day
  similarSpecies: [southern-yellow-billed-hornbill, crowned-hornbill]
  feeding: >-
    Digs through dung and loose soil for beetles, larvae and termites, taking seeds in the dry
    months.
  behaviour: >-
    Runs about on bare ground and forms loose flocks in winter. Calling pairs bob their heads but
    keep their wings closed.
  habitat: >-
    Mopane and open woodland with trampled or sparse grass.
  conservation: >-
    Favoured by heavy grazing, so long as trees with nest holes remain.
  fieldNotes: >-
    A small hornbill with white-spotted wings, a grey-streaked face and a slim red bill. Crowned
    Hornbill is also red-billed but has a plain dark back. Very common on roads throughout the park,
    in every month of the year.

- id: african-grey-hornbill
  commonName: African Grey Hornbill
  scientificName: Lophoceros nasutus
  afrikaansName: Grysneushoringvoël
  otherNames: [Grey Hornbill]
  scientificSynonyms: [Tockus nasutus]
  category: bird
  family: Bucerotidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [grey, brown, white, black]
  habitats: [woodland, mopane, riverine, camp, grassland, thicket]
  activity: day
  similarSpecies: [southern-yellow-billed-hornbill, crowned-hornbill]
  feeding: >-
    Feeds mainly in trees on insects, chameleons, tree frogs and fruit, and can catch prey in
    flight.
  behaviour: >-
    Points its bill at the sky and flicks its wings while giving a plaintive piping. It flies in
    deep, buoyant undulations.
  habitat: >-
    Most types of taller woodland, including mopane.
  conservation: >-
    Has spread into leafy suburbs, where it will accept nest boxes.
  fieldNotes: >-
    Drab grey-brown, with a long pale eyebrow and none of the white wing spots of the commoner
    hornbills. The male's bill is blackish; the female's is cream above with a reddish tip.
    Widespread, and more sociable in winter.

- id: crowned-hornbill
  commonName: Crowned Hornbill
  scientificName: Lophoceros alboterminatus
  afrikaansName: Gekroonde Neushoringvoël
  scientificSynonyms: [Tockus alboterminatus]
  category: bird
  family: Bucerotidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [brown, black, white, red, orange]
  habitats: [riverine, woodland, thicket]
  activity: day
  similarSpecies: [southern-red-billed-hornbill, african-grey-hornbill]
  feeding: >-
    Plucks insects, chameleons and small fruits from the outer canopy, and hawks flying termites.
  behaviour: >-
    Keeps in contact with thin, high whistles and has a floppy, dipping flight. Family parties roam
    widely in the dry season.
  habitat: >-
    Riverine forest and dense, tall woodland.
  conservation: >-
    Needs well-wooded corridors, both for nest cavities and for its seasonal wandering.
  fieldNotes: >-
    Dark brown with a white belly, yellow eyes and a red bill that has a low casque and a yellow
    base. The wings are unspotted, unlike those of Southern Red-billed Hornbill. Uncommon; try
    Pafuri, Punda Maria and the Sabie River.

- id: trumpeter-hornbill
  commonName: Trumpeter Hornbill
  scientificName: Bycanistes bucinator
  afrikaansName: Gewone Boskraai
  scientificSynonyms: [Ceratogymna bucinator]
  category: bird
  family: Bucerotidae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [black, white]
  habitats: [riverine, camp, woodland]
  activity: day
  similarSpecies: [crowned-hornbill]
  feeding: >-
    Eats figs and other fleshy fruits, carrying their seeds far along the rivers, plus a few large
    insects.
  behaviour: >-
    Its loud, nasal wail sounds like a crying baby. Flocks commute between fruiting trees on noisily
    rushing wings.
  habitat: >-
    Tall evergreen forest along perennial rivers.
  conservation: >-
    An important seed disperser between forest fragments, itself dependent on big fig trees.
  fieldNotes: >-
    Large and black, with a white belly, pink skin round the eyes and a massive casque on its dark
    bill. Crowned Hornbill is slimmer and red-billed. Resident along the Luvuvhu, and on the Sabie
    around Skukuza.

- id: african-hoopoe
  commonName: African Hoopoe
  scientificName: Upupa africana
  afrikaansName: Hoephoep
  otherNames: [Hoopoe]
  scientificSynonyms: [Upupa epops, Upupa epops africana]
  category: bird
  family: Upupidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [orange, brown, black, white, tan]
  habitats: [woodland, camp, mopane, grassland, riverine]
  activity: day
  feeding: >-
    Probes the ground for beetle grubs and other larvae, beating them before it swallows.
  behaviour: >-
    Fans its crest on landing or when startled, and calls a soft hoop-hoop. Nestlings repel
    intruders with a foul smell.
  habitat: >-
    Open woodland with short grass or bare soil, and lawns.
  conservation: >-
    At home in gardens; global assessments treat it as a form of the widespread Common Hoopoe.
  fieldNotes: >-
    No other bird combines a cinnamon body, black and white wings, a pointed crest and a thin curved
    bill. It flies like a giant butterfly. Seen all year in camps throughout the park, and noisiest
    in early spring.

- id: green-wood-hoopoe
  commonName: Green Wood Hoopoe
  scientificName: Phoeniculus purpureus
  afrikaansName: Rooibekkakelaar
  otherNames: [Red-billed Wood Hoopoe, Red-billed Woodhoopoe]
  category: bird
  family: Phoeniculidae
  iucn: LC
  sizeClass: m
  colours: [black, green, red, blue, purple]
  habitats: [woodland, riverine, mopane, camp, thicket]
  activity: day
  similarSpecies: [common-scimitarbill]
  feeding: >-
    Clambers over trunks, prising off bark and probing cracks for grubs, spiders and geckos.
  behaviour: >-
    Groups cackle in chorus while rocking back and forth. One pair breeds, and the others bring food
    to the nest.
  habitat: >-
    Woodland and riverine bush with large, rough-barked trees.
  conservation: >-
    Must sleep in tree holes to keep warm, so a shortage of cavities limits its numbers.
  fieldNotes: >-
    Dark, glossed with green and violet, with a long white-spotted tail and a curved red bill and
    red feet. Juveniles are black-billed like a scimitarbill but travel with adults. Common all
    year, including in most camps.

- id: common-scimitarbill
  commonName: Common Scimitarbill
  scientificName: Rhinopomastus cyanomelas
  afrikaansName: Swartbekkakelaar
  otherNames: [Scimitar-billed Wood Hoopoe, Greater Scimitarbill]
  scientificSynonyms: [Phoeniculus cyanomelas]
  category: bird
  family: Phoeniculidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [black, blue, purple]
  habitats: [woodland, mopane]
  activity: day
  similarSpecies: [green-wood-hoopoe]
  feeding: >-
    Slides its fine bill into narrow crevices, galls and old nests for insects, often while hanging
    upside down.
  behaviour: >-
    Goes about singly or in pairs, frequently with mixed bird parties, giving a few mournful
    whistles.
  habitat: >-
    Dry thornveld and mopane, avoiding closed forest.
  conservation: >-
    Thinly but widely spread, and affected locally by the removal of dead wood.
  fieldNotes: >-
    Slim and blue-black, with a very strongly curved black bill and black feet. Green Wood Hoopoe is
    larger, noisier and has a straighter red bill. Resident throughout, and easiest to see when the
    trees are bare in winter.
