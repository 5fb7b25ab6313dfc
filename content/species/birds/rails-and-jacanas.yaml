- id: african-jacana
  commonName: African Jacana
  scientificName: Actophilornis africanus
  afrikaansName: Grootlangtoon
  otherNames: [Lily-trotter]
  category: bird
  family: Jacanidae
  iucn: LC
  gbifTaxonKey: 2481853
  sizeClass: m
  colours: [brown, white, blue, orange, black]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [black-crake, greater-painted-snipe]
  feeding: >-
    Turns over floating leaves for insects and snails, and sometimes forages on the back of a hippo.
  behaviour: >-
    The larger female mates with several males, each of which incubates alone and carries his chicks
    under his wings, their toes dangling.
  habitat: >-
    Still water covered with lilies or other floating plants.
  conservation: >-
    Moves readily between wetlands, and even makes use of mats of invasive water lettuce.
  fieldNotes: >-
    Rich chestnut, with a white neck, a sky-blue forehead shield and absurdly long toes that no
    crake can match. Juveniles are white below. Resident at Lake Panic and on weedy backwaters of
    the main rivers.

- id: black-crake
  commonName: Black Crake
  scientificName: Zapornia flavirostra
  afrikaansName: Swartriethaan
  scientificSynonyms: [Amaurornis flavirostra, Amaurornis flavirostris]
  category: bird
  family: Rallidae
  iucn: LC
  gbifTaxonKey: 9307070
  sizeClass: s
  otherSizeClass: m
  colours: [black, yellow, red]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [common-moorhen, lesser-moorhen]
  feeding: >-
    Picks insects, snails, tadpoles and seeds from mud and floating vegetation.
  behaviour: >-
    Bolder than other crakes, it trots into the open with a flicking tail. Pairs duet in wheezy
    growls, and older young help feed the next brood.
  habitat: >-
    Reeds and tangled growth beside rivers and dams.
  conservation: >-
    Can live on very small wetlands, which has kept it common across Africa.
  fieldNotes: >-
    Small and jet black, with a lime-yellow bill and bright red legs and eyes. Moorhens are bigger
    and show white under the tail. Watch reed edges from low bridges and hides all year,
    particularly in the early morning.

- id: african-crake
  commonName: African Crake
  scientificName: Crex egregia
  afrikaansName: Afrikaanse Riethaan
  scientificSynonyms: [Crecopsis egregia]
  category: bird
  family: Rallidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [brown, grey, black, white]
  habitats: [grassland, water]
  activity: day
  similarSpecies: [black-crake, harlequin-quail]
  feeding: >-
    Hunts worms, termites, snails and small frogs between grass tufts, and also eats seeds.
  behaviour: >-
    Migrates at night from the tropics to breed during the rains. When flushed it flutters a short
    way with legs dangling and drops out of sight.
  habitat: >-
    Rank, damp grassland and the edges of temporary pans.
  conservation: >-
    Overgrazing removes its cover, but it remains widespread in wet seasons.
  fieldNotes: >-
    Mottled brown above, with a grey breast, red eye and boldly barred black and white flanks. Quail
    are rounder and shorter-legged. Drive slowly past puddled verges on the eastern plains at dawn,
    from December to April.

- id: common-moorhen
  commonName: Common Moorhen
  scientificName: Gallinula chloropus
  afrikaansName: Grootwaterhoender
  otherNames: [Moorhen]
  category: bird
  family: Rallidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [black, red, yellow, white]
  habitats: [water]
  activity: day
  similarSpecies: [lesser-moorhen, red-knobbed-coot, black-crake]
  feeding: >-
    Pecks at water plants, seeds and small animals while swimming or walking along the bank.
  behaviour: >-
    Jerks its head as it swims and flirts its white undertail. Rivals fight by leaning back and
    kicking.
  habitat: >-
    Sheltered ponds and dams with a fringe of reeds or sedges.
  conservation: >-
    Abundant on artificial waters elsewhere; the park's flood-scoured rivers simply offer it little
    habitat.
  fieldNotes: >-
    Sooty black with a white flank line, a red shield and a red bill tipped with yellow. Lesser
    Moorhen's bill is mainly yellow. Uncommon and nomadic, and possible on well-vegetated water
    anywhere in the park, in any month.

- id: lesser-moorhen
  commonName: Lesser Moorhen
  scientificName: Paragallinula angulata
  afrikaansName: Kleinwaterhoender
  scientificSynonyms: [Gallinula angulata]
  category: bird
  family: Rallidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [black, grey, yellow]
  habitats: [water]
  activity: day
  similarSpecies: [common-moorhen, black-crake]
  feeding: >-
    Gathers insects, snails and the seeds of grasses and sedges from the surface of flooded
    vegetation.
  behaviour: >-
    Appears suddenly after heavy rain and nests in a bower of bent stems. It stays hidden much more
    than the Common Moorhen.
  habitat: >-
    Temporary pans thickly grown with emergent grass.
  conservation: >-
    Breeding success rises and falls with rainfall, so trends are difficult to measure.
  fieldNotes: >-
    A small, greyish-black moorhen whose yellow bill is red only along the top and on the pointed
    shield. Rare and erratic; check flooded pans in wet summers, including those near Lower Sabie
    and Tshokwane.

- id: red-knobbed-coot
  commonName: Red-knobbed Coot
  scientificName: Fulica cristata
  afrikaansName: Bleshoender
  otherNames: [Crested Coot]
  category: bird
  family: Rallidae
  iucn: LC
  gbifTaxonKey: 2474381
  sizeClass: l
  otherSizeClass: m
  colours: [black, white, red]
  habitats: [water]
  activity: day
  similarSpecies: [common-moorhen]
  feeding: >-
    Pulls up pondweed by diving or upending, and grazes on the shore close to safety.
  behaviour: >-
    Highly aggressive, it charges across the surface at other waterbirds. The nest is a floating
    heap in plain view.
  habitat: >-
    Open, still water with plenty of submerged plants.
  conservation: >-
    Extremely common on Highveld dams, while its outlying population in Spain and Morocco is at
    risk.
  fieldNotes: >-
    Plump and all black, with a white bill and shield crowned by two dark red knobs. Moorhens have
    coloured bills and white beneath the tail. Rare in the hot Lowveld, and only an occasional
    arrival on the park's dams.
