- id: grey-go-away-bird
  commonName: Grey Go-away-bird
  scientificName: Crinifer concolor
  afrikaansName: Kwêvoël
  otherNames: [Grey Lourie, Grey Loerie, Go-away Bird]
  scientificSynonyms: [Corythaixoides concolor]
  category: bird
  family: Musophagidae
  iucn: LC
  gbifTaxonKey: 11276653
  sizeClass: m
  otherSizeClass: l
  colours: [grey]
  habitats: [woodland, camp, riverine, mopane, thicket, water, grassland]
  activity: day
  similarSpecies: [speckled-mousebird]
  feeding: >-
    Eats fruit, flowers, buds and young leaves, running nimbly along branches to reach them.
  behaviour: >-
    Sits on treetops and greets intruders with a drawn-out, nasal g'waaay, raising its crest. Small
    parties come to water every day.
  habitat: >-
    Thornveld and open woodland within reach of a drink.
  conservation: >-
    Has colonised the gardens of Johannesburg and other towns in recent decades.
  fieldNotes: >-
    Smoky grey all over, with a tall, wispy crest, a long tail and a stubby black bill. Mousebirds
    have a similar outline but are far smaller. Common and conspicuous everywhere in the park, in
    every month.

- id: purple-crested-turaco
  commonName: Purple-crested Turaco
  scientificName: Gallirex porphyreolophus
  afrikaansName: Bloukuifloerie
  otherNames: [Purple-crested Lourie, Purple-crested Loerie]
  scientificSynonyms: [Tauraco porphyreolophus, Musophaga porphyreolopha]
  category: bird
  family: Musophagidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [green, purple, blue, red]
  habitats: [riverine, thicket, camp, woodland]
  activity: day
  feeding: >-
    Gulps down figs, jackalberries and other fruit, dispersing the seeds through the riverine
    forest.
  behaviour: >-
    Bounds along branches like a squirrel and glides between trees. Its loud kok-kok-kok builds in
    volume and sets off the neighbours.
  habitat: >-
    Evergreen riverside trees and dense woodland.
  conservation: >-
    Its red flight feathers are prized in Swazi and Zulu royal dress, but habitat clearance matters
    more.
  fieldNotes: >-
    Green and violet-blue with a glossy purple crest, it looks dark until it opens dazzling crimson
    wings that no other bird here can match. Resident at Skukuza, Berg-en-Dal, Pretoriuskop and
    Pafuri, and most active early.

- id: brown-headed-parrot
  commonName: Brown-headed Parrot
  scientificName: Poicephalus cryptoxanthus
  afrikaansName: Bruinkoppapegaai
  category: bird
  family: Psittacidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [green, brown, yellow, grey]
  habitats: [woodland, riverine, camp, mopane, thicket]
  activity: day
  similarSpecies: [african-green-pigeon]
  feeding: >-
    Cracks seeds and pods, and eats figs, green shoots and the flowers of aloes and coral trees.
  behaviour: >-
    Small flocks hurtle past with piercing shrieks, then melt into the foliage. They breed in autumn
    and winter, in holes in old trees.
  habitat: >-
    Woodland and riverine fringes, including baobab country.
  conservation: >-
    Trapping and tree felling have left Kruger with the bulk of the South African population.
  fieldNotes: >-
    A chunky green parrot with a grey-brown head and bright yellow underwings. The hooked bill
    separates it from a green pigeon. Widespread all year; Pretoriuskop, Satara and Punda Maria are
    good, especially when winter flowers are open.

- id: speckled-mousebird
  commonName: Speckled Mousebird
  scientificName: Colius striatus
  afrikaansName: Gevlekte Muisvoël
  category: bird
  family: Coliidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [brown, grey, tan]
  habitats: [thicket, riverine, camp, woodland]
  activity: day
  similarSpecies: [red-faced-mousebird]
  feeding: >-
    Feeds on berries, buds, nectar and a surprising quantity of leaves.
  behaviour: >-
    Parties scramble through bushes like mice and hang with their bellies to the sun to aid
    digestion. At night they sleep in a tight cluster.
  habitat: >-
    Tangled thickets, river edges and camp shrubberies.
  conservation: >-
    Flourishes in gardens and orchards, where fruit growers regard it as a nuisance.
  fieldNotes: >-
    Dull brown and crested, with a very long tail, a blackish face and a bill that is black above
    and pale below. It crash-lands after short, floppy flights, unlike the swift Red-faced
    Mousebird. Resident, and commonest in the southern camps.

- id: red-faced-mousebird
  commonName: Red-faced Mousebird
  scientificName: Urocolius indicus
  afrikaansName: Rooiwangmuisvoël
  scientificSynonyms: [Colius indicus]
  category: bird
  family: Coliidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [grey, red, tan, blue]
  habitats: [woodland, thicket, mopane, riverine, camp]
  activity: day
  similarSpecies: [speckled-mousebird]
  feeding: >-
    Travels between fruiting shrubs for berries, and also nibbles flowers and aloe nectar.
  behaviour: >-
    Flies fast and straight in compact flocks, whistling a clear three-note call. It is warier than
    its speckled relative and drinks regularly. On cold nights the flock huddles together and lets
    its body temperature fall to save energy.
  habitat: >-
    Thornveld and open bush, often near rivers.
  conservation: >-
    Common across southern Africa, despite persecution in fruit-farming districts.
  fieldNotes: >-
    Pale blue-grey with a buff forehead, a bare red mask and a stiff, tapering tail. Speckled
    Mousebird is browner and dark-faced. Found throughout the park all year, and generally first
    noticed calling as a flock passes overhead.
