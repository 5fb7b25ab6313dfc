- id: african-openbill
  commonName: African Openbill
  scientificName: Anastomus lamelligerus
  afrikaansName: Oopbekooievaar
  otherNames: [Open-billed Stork, Openbill Stork]
  category: bird
  family: Ciconiidae
  iucn: LC
  sizeClass: xl
  colours: [black, brown]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [black-stork, glossy-ibis]
  feeding: >-
    Eats water snails and mussels, slicing the muscle with the tip of its lower bill rather than
    crushing the shell.
  behaviour: >-
    Moves about in response to floods and breeds only in wet years. Heaps of empty shells mark its
    feeding places.
  habitat: >-
    Pans, backwaters and slow, sandy rivers.
  conservation: >-
    Nests only sporadically in South Africa, and is affected by pollution that kills freshwater
    molluscs.
  fieldNotes: >-
    A smallish, oily-black stork with a clear gap between the halves of its closed bill. Black Stork
    has a white belly and red bill. Numbers vary from year to year; try the Letaba and Shingwedzi
    rivers.

- id: white-stork
  commonName: White Stork
  scientificName: Ciconia ciconia
  afrikaansName: Witooievaar
  otherNames: [European Stork]
  category: bird
  family: Ciconiidae
  iucn: LC
  gbifTaxonKey: 2481912
  sizeClass: xl
  colours: [white, black, red]
  habitats: [grassland, woodland, water]
  activity: day
  similarSpecies: [yellow-billed-stork]
  feeding: >-
    Strides through grass collecting locusts, caterpillars, frogs and mice, and flocks to army worm
    outbreaks.
  behaviour: >-
    Spirals upward in large, silent groups. On hot days it cools itself with droppings, which
    whitewash the legs.
  habitat: >-
    Open plains and burnt ground, resting at dams around midday.
  conservation: >-
    Increasing again in Europe, although power lines and locust spraying kill many on the journey.
  fieldNotes: >-
    White with black flight feathers, a straight red bill and red legs. Yellow-billed Stork differs
    in bill colour and its black tail. Mainly a visitor from November to March, sometimes in
    hundreds around Satara; a few stay over winter.

- id: african-woolly-necked-stork
  commonName: African Woolly-necked Stork
  scientificName: Ciconia microscelis
  afrikaansName: Wolnekooievaar
  otherNames: [Woolly-necked Stork]
  scientificSynonyms: [Ciconia episcopus, Ciconia episcopus microscelis]
  category: bird
  family: Ciconiidae
  iucn: LC
  sizeClass: xl
  colours: [black, white, brown]
  habitats: [water, riverine, grassland]
  activity: day
  similarSpecies: [black-stork]
  feeding: >-
    Walks slowly over damp ground picking up insects, frogs and crabs, and attends termite
    emergences.
  behaviour: >-
    Generally seen alone or in twos. Pairs nest by themselves in a large tree instead of joining a
    colony.
  habitat: >-
    Pans, streams and wet grass within woodland.
  conservation: >-
    Formerly rare in South Africa, it has multiplied in KwaZulu-Natal by moving into suburbs.
  fieldNotes: >-
    A glossy dark stork with a fleecy white neck, a black face and a dusky bill tipped with red.
    Black Stork's neck is wholly dark. Small numbers live throughout the park, often at quiet
    waterholes in the south and centre.

- id: black-stork
  commonName: Black Stork
  scientificName: Ciconia nigra
  afrikaansName: Grootswartooievaar
  category: bird
  family: Ciconiidae
  iucn: LC
  gbifTaxonKey: 2481909
  sizeClass: xl
  colours: [black, white, red]
  habitats: [water, riverine, rocky]
  activity: day
  similarSpecies: [african-woolly-necked-stork, african-openbill, saddle-billed-stork]
  feeding: >-
    Wades after fish in clear shallows and shrinking pools, sometimes shading the water with its
    wings.
  behaviour: >-
    Wary and mostly solitary. Southern African birds nest on cliffs in winter, when low water makes
    fishing easy.
  habitat: >-
    Rocky rivers, gorges and isolated pools in sandy beds.
  conservation: >-
    Secure globally, but the South African population is small and falling as rivers are degraded.
  fieldNotes: >-
    Black with a green and purple sheen, a white belly and a long red bill and legs. Young birds are
    browner, with olive bills. Uncommon; the Olifants, Letaba and Luvuvhu rivers are best during the
    dry season.

- id: saddle-billed-stork
  commonName: Saddle-billed Stork
  scientificName: Ephippiorhynchus senegalensis
  afrikaansName: Saalbekooievaar
  otherNames: [Saddlebill]
  category: bird
  family: Ciconiidae
  iucn: NT
  gbifTaxonKey: 2481904
  sizeClass: xl
  colours: [black, white, red, yellow]
  habitats: [water, riverine, grassland]
  activity: day
  similarSpecies: [yellow-billed-stork, black-stork, marabou-stork]
  feeding: >-
    Jabs for catfish and other fish, often snipping off the spines and rinsing the catch before
    swallowing.
  behaviour: >-
    Pairs stay together on one stretch of river for years and build a solitary treetop nest.
  habitat: >-
    Large rivers, pans and marshes far from disturbance.
  conservation: >-
    Kruger's small population is the most important in South Africa, and needs the rivers to keep
    flowing.
  fieldNotes: >-
    Very tall and pied, with a huge red and black bill topped by a yellow saddle that no other stork
    has. Females have yellow eyes; males have dark eyes and small wattles. Few in number but
    conspicuous; scan riverbeds from bridges in any season.

- id: marabou-stork
  commonName: Marabou Stork
  scientificName: Leptoptilos crumenifer
  afrikaansName: Maraboe
  otherNames: [Marabou]
  scientificSynonyms: [Leptoptilos crumeniferus]
  category: bird
  family: Ciconiidae
  iucn: LC
  gbifTaxonKey: 2481946
  sizeClass: xl
  colours: [grey, black, white, pink]
  habitats: [water, grassland, woodland, riverine, camp]
  activity: day
  similarSpecies: [saddle-billed-stork]
  feeding: >-
    Steals scraps from vultures, gulps stranded catfish and eats almost any animal it can swallow.
  behaviour: >-
    Stands about hunched for hours or rests on its ankles, yet soars superbly. The dangling throat
    pouch is inflated in display.
  habitat: >-
    Open savanna, sandbanks and drying pools, and anywhere with a carcass.
  conservation: >-
    Flourishes on rubbish dumps further north in Africa, but very rarely breeds in South Africa.
  fieldNotes: >-
    A giant stork with a bald, scabby pink head, a wedge of a bill and a slate cloak over white
    underparts. Trailing legs distinguish it from vultures overhead. Widespread, often along the big
    rivers, and reported far more in summer than in winter.

- id: yellow-billed-stork
  commonName: Yellow-billed Stork
  scientificName: Mycteria ibis
  afrikaansName: Nimmersat
  otherNames: [Wood Ibis]
  category: bird
  family: Ciconiidae
  iucn: LC
  gbifTaxonKey: 2481936
  sizeClass: xl
  colours: [white, black, yellow, red, pink]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [white-stork, african-spoonbill]
  feeding: >-
    Fishes by touch, holding its open bill in the water and stirring with one foot until something
    triggers the snap.
  behaviour: >-
    Feeds in short, efficient bouts and spends the remaining hours loafing on sandbanks in small
    parties.
  habitat: >-
    Shallow, muddy margins of rivers, dams and pans.
  conservation: >-
    Common in tropical Africa, but has very few regular breeding sites south of the Limpopo.
  fieldNotes: >-
    The slightly drooping yellow bill, bare red face and black tail separate it from White Stork.
    Breeding adults are flushed with pink. Present throughout the year, and usually on show at
    Sunset Dam and along the Letaba.

- id: hamerkop
  commonName: Hamerkop
  scientificName: Scopus umbretta
  afrikaansName: Hamerkop
  otherNames: [Hammerkop, Hammerhead]
  category: bird
  family: Scopidae
  iucn: LC
  gbifTaxonKey: 5229154
  sizeClass: l
  colours: [brown]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [hadada-ibis]
  feeding: >-
    Shuffles its feet in the shallows to flush frogs, tadpoles and small fish, with a special liking
    for platannas.
  behaviour: >-
    Pairs pile thousands of sticks into a huge domed nest with a mud-lined entrance, often losing it
    to owls, geese or bees.
  habitat: >-
    Any fresh water, from big rivers to roadside puddles.
  conservation: >-
    Traditional beliefs that harming it brings misfortune have long given it protection.
  fieldNotes: >-
    Plain brown, with a thick crest balancing the heavy bill to form a hammer shape unlike that of
    any other bird. Common all year, and often stands on causeways waiting for fish to wash over.

- id: hadada-ibis
  commonName: Hadada Ibis
  scientificName: Bostrychia hagedash
  afrikaansName: Hadeda
  otherNames: [Hadeda, Hadeda Ibis]
  category: bird
  family: Threskiornithidae
  iucn: LC
  gbifTaxonKey: 5229203
  sizeClass: xl
  otherSizeClass: l
  colours: [grey, brown, green, purple]
  habitats: [riverine, camp, water, grassland]
  activity: day
  similarSpecies: [glossy-ibis]
  feeding: >-
    Probes soft soil for earthworms, grubs and snails, sensing their movements through the tip of
    its bill.
  behaviour: >-
    Bellows its name at dawn, at dusk and whenever it is startled. Unlike most ibises it nests
    alone, on a flimsy platform.
  habitat: >-
    Wooded river banks, damp grass and watered lawns.
  conservation: >-
    Irrigation and garden trees have allowed it to expand enormously across South Africa.
  fieldNotes: >-
    A heavy grey-brown ibis with a green and purple gloss on the shoulder, a white cheek stripe and
    a red ridge on the bill. Glossy Ibis is slimmer and longer-legged. Resident along rivers and in
    riverside camps.

- id: glossy-ibis
  commonName: Glossy Ibis
  scientificName: Plegadis falcinellus
  afrikaansName: Glansibis
  category: bird
  family: Threskiornithidae
  iucn: LC
  gbifTaxonKey: 2480773
  sizeClass: l
  otherSizeClass: xl
  colours: [brown, black, green, purple]
  habitats: [water]
  activity: day
  similarSpecies: [hadada-ibis, african-openbill]
  feeding: >-
    Pushes its bill into soft mud for insect larvae, worms, snails and small frogs.
  behaviour: >-
    A quiet, nomadic bird that flies in wavering lines, alternating rapid beats with short glides.
  habitat: >-
    Marshes, flooded grass and the muddy edges of dams.
  conservation: >-
    The most widespread of all ibises, helped in South Africa by sewage ponds and other artificial
    wetlands.
  fieldNotes: >-
    Looks black at a distance, but good light reveals deep chestnut with metallic green wings. It is
    daintier than a Hadada, and its legs trail well beyond the tail. An occasional visitor, mainly
    to flooded pans in wet summers.

- id: african-sacred-ibis
  commonName: African Sacred Ibis
  scientificName: Threskiornis aethiopicus
  afrikaansName: Skoorsteenveër
  otherNames: [Sacred Ibis]
  category: bird
  family: Threskiornithidae
  iucn: LC
  gbifTaxonKey: 2480764
  sizeClass: xl
  colours: [white, black]
  habitats: [water, grassland, riverine]
  activity: day
  similarSpecies: [african-spoonbill, hadada-ibis]
  feeding: >-
    Eats insects, frogs and crabs from wet ground, and readily turns to carrion, eggs and refuse.
  behaviour: >-
    Flocks commute in V formation between roost and feeding place. Breeding birds show a strip of
    bare scarlet skin beneath the wing.
  habitat: >-
    Muddy shores, marshes and damp open grassland.
  conservation: >-
    Revered and mummified in ancient Egypt, where it no longer occurs; it is thriving in South
    Africa.
  fieldNotes: >-
    White, with a naked black head and neck, a thick curved bill and black plumes over the tail.
    Spoonbills have white necks. Scarce in Kruger, though possible at any wetland, and it may leave
    altogether in a drought.

- id: african-spoonbill
  commonName: African Spoonbill
  scientificName: Platalea alba
  afrikaansName: Lepelaar
  otherNames: [Spoonbill]
  category: bird
  family: Threskiornithidae
  iucn: LC
  sizeClass: xl
  colours: [white, red, pink]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [yellow-billed-stork, great-egret]
  feeding: >-
    Sweeps its half-open bill from side to side, closing it on any small fish or water insect it
    touches.
  behaviour: >-
    Several may advance abreast through a pool. Resting birds stand on one leg with the bill buried
    in their back feathers.
  habitat: >-
    Calm shallows of dams, pans and slow rivers.
  conservation: >-
    Makes good use of artificial dams, but abandons nesting colonies if they are disturbed.
  fieldNotes: >-
    All white, with a red face, pinkish-red legs and a flat, spoon-tipped bill. It flies with the
    neck straight out, unlike an egret. An irregular visitor that can turn up in any month; try
    Sunset Dam and other large, quiet waters.
