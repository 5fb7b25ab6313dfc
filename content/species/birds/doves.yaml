- id: laughing-dove
  commonName: Laughing Dove
  scientificName: Spilopelia senegalensis
  afrikaansName: Rooiborsduifie
  otherNames: [Palm Dove]
  scientificSynonyms: [Streptopelia senegalensis]
  category: bird
  family: Columbidae
  iucn: LC
  gbifTaxonKey: 6101223
  sizeClass: m
  colours: [pink, brown, grey, blue, tan]
  habitats: [woodland, camp, grassland, mopane, water, riverine, thicket, rocky]
  activity: day
  similarSpecies: [ring-necked-dove, emerald-spotted-wood-dove]
  feeding: >-
    Picks small grass and weed seeds from open ground, with a few termites when they are available.
  behaviour: >-
    Shuffles along in a hunched posture and gives a soft, chuckling coo. Its nest is so flimsy that
    the eggs may show through.
  habitat: >-
    Open woodland and thornveld, and around buildings.
  conservation: >-
    Breeds in any month and has followed human settlement across the country.
  fieldNotes: >-
    A small dove with a pinkish head, blue-grey wing edges and a rusty breast speckled with black.
    It has no black collar, unlike the other turtle doves. Abundant in camps and at waterholes in
    every part of the park.

- id: ring-necked-dove
  commonName: Ring-necked Dove
  scientificName: Streptopelia capicola
  afrikaansName: Gewone Tortelduif
  otherNames: [Cape Turtle Dove]
  category: bird
  family: Columbidae
  iucn: LC
  sizeClass: m
  colours: [grey, brown, black]
  habitats: [woodland, mopane, grassland, camp, water, riverine, thicket, rocky]
  activity: day
  similarSpecies: [african-mourning-dove, red-eyed-dove, laughing-dove]
  feeding: >-
    Walks about gathering dry seeds, and must drink daily, usually in the morning.
  behaviour: >-
    Chants "work harder, work harder" all day long. Males climb with clapping wings and glide down
    with the tail spread.
  habitat: >-
    Almost every kind of savanna and woodland.
  conservation: >-
    One of the region's most numerous birds, and a staple prey of hawks and falcons.
  fieldNotes: >-
    Pale grey with a black half-collar, plain dark eyes and white tail corners. Mourning and
    Red-eyed Doves both have red skin round the eye. Found everywhere all year, and in crowds at
    waterholes during the dry season.

- id: african-mourning-dove
  commonName: African Mourning Dove
  scientificName: Streptopelia decipiens
  afrikaansName: Rooioogtortelduif
  otherNames: [Mourning Collared Dove, Mourning Dove]
  category: bird
  family: Columbidae
  iucn: LC
  gbifTaxonKey: 2495674
  sizeClass: m
  colours: [grey, pink, brown]
  habitats: [riverine, camp, woodland]
  activity: day
  similarSpecies: [red-eyed-dove, ring-necked-dove]
  feeding: >-
    Takes seeds and some small fruits from bare ground beneath trees.
  behaviour: >-
    Greets others with a rolling, gargled krrrooo, quite unlike the calls of related doves, and
    becomes very tame around people.
  habitat: >-
    Thorn woodland close to rivers in hot, low country.
  conservation: >-
    Has a narrow range in South Africa, much of it protected within Kruger.
  fieldNotes: >-
    A collared dove with a grey head and pale yellow eyes ringed by red skin. Red-eyed Dove is
    larger, with dark red eyes. Local but easy in the right places: it walks among the tables at
    Satara, Letaba and Shingwedzi all year.

- id: red-eyed-dove
  commonName: Red-eyed Dove
  scientificName: Streptopelia semitorquata
  afrikaansName: Grootringduif
  otherNames: [Red-eyed Turtle Dove]
  category: bird
  family: Columbidae
  iucn: LC
  sizeClass: m
  colours: [grey, pink, brown]
  habitats: [riverine, camp, woodland, water]
  activity: day
  similarSpecies: [african-mourning-dove, ring-necked-dove]
  feeding: >-
    Feeds under trees on seeds, sedge tubers and fallen berries.
  behaviour: >-
    Seems to announce "I am, a Red-eyed Dove" in six rhythmic notes, and gives a nasal mew on
    landing. Courting males bow deeply on a branch with their throats puffed out.
  habitat: >-
    Tall riverine trees and shady camps.
  conservation: >-
    Has extended its range wherever people have planted large trees near water.
  fieldNotes: >-
    The biggest and darkest collared dove has a pinkish head and breast, dark red eyes and a grey
    tail band where Ring-necked Dove shows white. Resident along all the main rivers, and a constant
    voice at Skukuza and Lower Sabie.

- id: namaqua-dove
  commonName: Namaqua Dove
  scientificName: Oena capensis
  afrikaansName: Namakwaduifie
  otherNames: [Long-tailed Dove]
  category: bird
  family: Columbidae
  iucn: LC
  gbifTaxonKey: 2495342
  sizeClass: s
  otherSizeClass: m
  colours: [grey, brown, black]
  habitats: [grassland, mopane, woodland, water]
  activity: day
  similarSpecies: [emerald-spotted-wood-dove, laughing-dove]
  feeding: >-
    Eats the tiniest seeds of grasses and weeds, gleaned from tracks and other bare patches.
  behaviour: >-
    Flies fast and low, raising its tail slowly after alighting. Unlike most doves it often drinks
    in the midday heat.
  habitat: >-
    Dry, open savanna with sparse ground cover.
  conservation: >-
    A nomad of arid country that gains from fallow fields and livestock watering points.
  fieldNotes: >-
    Very small, with a long, pointed tail that no other dove shares, and chestnut wings in flight.
    Males have a black face and bib and a yellow-tipped bill. A nomad that favours the drier west,
    plentiful in dry years and rare in wet ones.

- id: emerald-spotted-wood-dove
  commonName: Emerald-spotted Wood Dove
  scientificName: Turtur chalcospilos
  afrikaansName: Groenvlekduifie
  otherNames: [Green-spotted Dove, Emerald-spotted Dove]
  category: bird
  family: Columbidae
  iucn: LC
  gbifTaxonKey: 5231793
  sizeClass: s
  otherSizeClass: m
  colours: [brown, grey, green]
  habitats: [woodland, thicket, riverine, mopane, camp, water]
  activity: day
  similarSpecies: [tambourine-dove, laughing-dove, namaqua-dove]
  feeding: >-
    Forages quietly on paths and in small clearings for seeds and occasional termites.
  behaviour: >-
    Its sad, muffled coos end in a long run of falling notes, one of the characteristic sounds of
    hot bushveld afternoons.
  habitat: >-
    Woodland and thicket, including the drier edges of riverine bush.
  conservation: >-
    Common, and tolerant of the scrubby regrowth that follows clearing.
  fieldNotes: >-
    A small grey-brown dove with metallic green wing spots and two black bars across the lower back;
    the wings flash rufous. Tambourine Dove is white below. Regularly flushed from gravel roads
    throughout the park, in all seasons.

- id: tambourine-dove
  commonName: Tambourine Dove
  scientificName: Turtur tympanistria
  afrikaansName: Witborsduifie
  category: bird
  family: Columbidae
  iucn: LC
  gbifTaxonKey: 5231790
  sizeClass: s
  otherSizeClass: m
  colours: [white, brown, grey]
  habitats: [riverine, thicket]
  activity: day
  similarSpecies: [emerald-spotted-wood-dove]
  feeding: >-
    Searches the shaded forest floor for seeds, small fruits and a few invertebrates.
  behaviour: >-
    Shy, and usually glimpsed as it dashes between thickets. Its long series of coos speeds up but
    stops without dropping much in pitch.
  habitat: >-
    Riverine forest and moist, tangled undergrowth.
  conservation: >-
    Secure in wetter regions; here it is limited by the small extent of evergreen cover.
  fieldNotes: >-
    Dark brown above, with a gleaming white face and underparts, greyer in the female.
    Emerald-spotted Wood Dove is pinkish-grey below. Scarce; listen along the Luvuvhu at Pafuri and
    the upper Sabie in the early morning.

- id: african-green-pigeon
  commonName: African Green Pigeon
  scientificName: Treron calvus
  afrikaansName: Papegaaiduif
  otherNames: [Green Pigeon]
  scientificSynonyms: [Treron calva]
  category: bird
  family: Columbidae
  iucn: LC
  gbifTaxonKey: 2495783
  sizeClass: m
  colours: [green, yellow, grey]
  habitats: [riverine, camp, woodland, thicket]
  activity: day
  similarSpecies: [brown-headed-parrot]
  feeding: >-
    Lives on fruit, above all figs and jackalberries, climbing along twigs and hanging upside down
    to reach them.
  behaviour: >-
    Flocks stay invisible in the leaves until they explode into flight. The song is an odd mix of
    whinnies, clicks and growls.
  habitat: >-
    Riverine trees and woodland with fruiting figs.
  conservation: >-
    Moves about with the fruit crop, so it needs mature trees over a wide area.
  fieldNotes: >-
    Grey-green, with yellow leggings, mauve shoulders, red feet and a red-based bill. Brown-headed
    Parrot has a hooked bill and screeches. Check sycamore figs in riverside camps, and bare
    treetops where it suns on winter mornings.
