- id: grey-headed-bushshrike
  commonName: Grey-headed Bushshrike
  scientificName: Malaconotus blanchoti
  afrikaansName: Spookvoël
  otherNames: [Ghostbird, Grey-headed Bush Shrike]
  category: bird
  family: Malaconotidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [green, yellow, grey, orange]
  habitats: [woodland, riverine, thicket, camp, mopane]
  activity: day
  similarSpecies: [orange-breasted-bushshrike]
  feeding: >-
    A fierce hunter of large insects, chameleons, small snakes and nestlings, which it wedges in a
    fork to tear apart.
  behaviour: >-
    Its long, hollow, mournful whistle, repeated from a hidden perch, has earned it the name of
    ghost bird.
  habitat: >-
    Dense woodland and riverine trees.
  conservation: >-
    Naturally thin on the ground, as each pair ranges over a large territory.
  fieldNotes: >-
    Big-headed, with a massive hooked bill, yellow eyes, a grey hood, green back and yellow
    underparts. Orange-breasted Bushshrike is much smaller and has a yellow eyebrow. Resident
    throughout and regular in camps, calling most in spring.

- id: orange-breasted-bushshrike
  commonName: Orange-breasted Bushshrike
  scientificName: Chlorophoneus sulfureopectus
  afrikaansName: Oranjeborsboslaksman
  otherNames: [Sulphur-breasted Bushshrike, Orange-breasted Bush Shrike]
  scientificSynonyms: [Telophorus sulfureopectus, Malaconotus sulfureopectus]
  category: bird
  family: Malaconotidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [yellow, orange, green, grey]
  habitats: [woodland, thicket, riverine, camp, mopane]
  activity: day
  similarSpecies: [grey-headed-bushshrike, gorgeous-bushshrike]
  feeding: >-
    Hops through the crowns of thorn trees picking off caterpillars, beetles and mantises.
  behaviour: >-
    Whistles a ringing phrase often remembered as "coffee, tea or me", while staying remarkably well
    hidden for so bright a bird.
  habitat: >-
    Thorn thickets, mixed woodland and river fringes.
  conservation: >-
    One of the species that gain when thorn scrub invades grazing land.
  fieldNotes: >-
    Yellow below with an orange glow on the chest, and has a yellow forehead and eyebrow above a
    dark eye. The bill is far slighter than Grey-headed Bushshrike's. Common all year, and easiest
    to spot before the trees come into leaf.

- id: gorgeous-bushshrike
  commonName: Gorgeous Bushshrike
  scientificName: Telophorus viridis
  afrikaansName: Konkoit
  otherNames: [Four-coloured Bushshrike, Gorgeous Bush Shrike]
  scientificSynonyms: [Telophorus quadricolor, Chlorophoneus viridis]
  category: bird
  family: Malaconotidae
  iucn: LC
  sizeClass: s
  colours: [green, red, yellow, black]
  habitats: [thicket, riverine]
  activity: day
  similarSpecies: [orange-breasted-bushshrike]
  feeding: >-
    Creeps through the lowest tangles and over leaf litter for insects and spiders.
  behaviour: >-
    Calls a loud, liquid kong-kong-koit from just a few metres away without ever showing itself.
  habitat: >-
    The densest thickets, on hillsides and along drainage lines.
  conservation: >-
    Bush clearing and browsing that opens up the understorey make its haunts unsuitable.
  fieldNotes: >-
    Olive green above, with a scarlet throat, a broad black chest band and a yellow belly. No other
    bushshrike has the red throat. Local; listen in spring and summer near Pafuri and Pretoriuskop,
    and watch gaps low in the bush.

- id: black-backed-puffback
  commonName: Black-backed Puffback
  scientificName: Dryoscopus cubla
  afrikaansName: Sneeubal
  otherNames: [Puffback, Puffback Shrike, Snowball Shrike]
  category: bird
  family: Malaconotidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [black, white, grey]
  habitats: [woodland, riverine, camp, mopane, thicket]
  activity: day
  similarSpecies: [southern-boubou, brubru]
  feeding: >-
    Searches the leafy canopy for caterpillars and other insects, often as part of a mixed flock.
  behaviour: >-
    A courting male raises his rump feathers into a white powder puff and flies about giving a click
    and a whistle.
  habitat: >-
    Woodland and riverine forest with well-grown trees.
  conservation: >-
    Common, and quick to settle in gardens planted with indigenous trees.
  fieldNotes: >-
    Small and pied, with red eyes and white-edged wing feathers; females have a white eyebrow.
    Boubous are larger and dark-eyed, with a single wing stripe. Heard and seen in nearly every camp
    throughout the year.

- id: southern-boubou
  commonName: Southern Boubou
  scientificName: Laniarius ferrugineus
  afrikaansName: Suidelike Waterfiskaal
  otherNames: [Boubou Shrike]
  category: bird
  family: Malaconotidae
  iucn: LC
  sizeClass: s
  colours: [black, white, tan, orange]
  habitats: [thicket, riverine, camp]
  activity: day
  similarSpecies: [tropical-boubou, black-backed-puffback, southern-fiscal]
  feeding: >-
    Rummages low in cover for insects, snails, geckos and birds' eggs.
  behaviour: >-
    Mates sing duets of ringing whistles, one answering so promptly that they seem a single bird,
    and each pair knows many variations.
  habitat: >-
    Thick undergrowth along rivers and on hillsides.
  conservation: >-
    Found only in southern Africa, where shrubby gardens have added to its habitat.
  fieldNotes: >-
    Black above with a long white wing stripe, and creamy below, deepening to cinnamon on the flanks
    and belly. Tropical Boubou is more evenly pale. Resident in the south and centre, including
    Berg-en-Dal and the Sabie River.

- id: tropical-boubou
  commonName: Tropical Boubou
  scientificName: Laniarius major
  afrikaansName: Tropiese Waterfiskaal
  scientificSynonyms: [Laniarius aethiopicus, Laniarius aethiopicus major]
  category: bird
  family: Malaconotidae
  iucn: LC
  sizeClass: s
  colours: [black, white]
  habitats: [thicket, riverine, camp]
  activity: day
  similarSpecies: [southern-boubou, black-backed-puffback]
  feeding: >-
    Turns over leaves and inspects bark for insects, taking small reptiles and nestlings too.
  behaviour: >-
    Pairs combine bell-like notes with harsh croaks in precisely timed duets. It is inquisitive, and
    will creep out to examine a disturbance.
  habitat: >-
    Riverine thickets and dense bush.
  conservation: >-
    Widespread to the north, reaching its southern limit around the Limpopo valley.
  fieldNotes: >-
    Glossy black above and white below with a faint pink blush, lacking the cinnamon flanks of
    Southern Boubou. In Kruger it belongs to the far north, where the Pafuri picnic site is a
    dependable spot all year.

- id: crimson-breasted-shrike
  commonName: Crimson-breasted Shrike
  scientificName: Laniarius atrococcineus
  afrikaansName: Rooiborslaksman
  otherNames: [Crimson-breasted Gonolek, Crimson-breasted Boubou]
  category: bird
  family: Malaconotidae
  iucn: LC
  gbifTaxonKey: 2484863
  sizeClass: s
  colours: [red, black, white]
  habitats: [thicket]
  activity: day
  similarSpecies: [southern-boubou]
  feeding: >-
    Bounds over the ground and up thorn trunks after ants, beetles and caterpillars.
  behaviour: >-
    Pairs are quick and restless, jerking their tails and exchanging sharp, metallic notes. They
    build with strips of thorn tree bark.
  habitat: >-
    Dry thorn scrub, typically on Kalahari sand.
  conservation: >-
    Secure in the arid interior, which is the heart of its range.
  fieldNotes: >-
    Patterned like a boubou, black with a white wing stripe, but intense scarlet from chin to tail.
    It is a rarity this far east, with only occasional reports from the driest thorn thickets. Young
    birds are grey-brown and finely barred, gaining the red in patches.

- id: brubru
  commonName: Brubru
  scientificName: Nilaus afer
  afrikaansName: Bontroklaksman
  otherNames: [Brubru Shrike]
  category: bird
  family: Malaconotidae
  iucn: LC
  gbifTaxonKey: 2484835
  sizeClass: xs
  colours: [black, white, brown, orange]
  habitats: [woodland, mopane]
  activity: day
  similarSpecies: [chinspot-batis, black-backed-puffback]
  feeding: >-
    Works methodically through the outer twigs of tall trees for caterpillars, moths and ants.
  behaviour: >-
    The male's rolling trill sounds like a distant telephone, and the female often adds a wheezy
    reply.
  habitat: >-
    Open woodland with large thorn trees or mopane.
  conservation: >-
    Widespread and not threatened, although each pair needs a large territory with well-grown trees.
  fieldNotes: >-
    A small pied bird with a broad white eyebrow, a chequered back and a chestnut stripe along each
    flank. Chinspot Batis has a band across the breast. Resident throughout; trace the ringing call
    to the top of the canopy. The female is browner above, with paler flanks.

- id: black-crowned-tchagra
  commonName: Black-crowned Tchagra
  scientificName: Tchagra senegalus
  afrikaansName: Swartkroontjagra
  otherNames: [Black-headed Tchagra]
  scientificSynonyms: [Tchagra senegala]
  category: bird
  family: Malaconotidae
  iucn: LC
  sizeClass: s
  colours: [brown, tan, black, grey, orange]
  habitats: [woodland, thicket, mopane, grassland]
  activity: day
  similarSpecies: [brown-crowned-tchagra]
  feeding: >-
    Forages on the ground, flicking aside debris for grasshoppers, beetles and small lizards.
  behaviour: >-
    Sings a slow, lilting, slightly off-key tune, like someone whistling on the way home, and dives
    into the base of a bush when alarmed.
  habitat: >-
    Grassy woodland with scattered shrubs.
  conservation: >-
    Has a vast African range, and persists in lightly farmed country.
  fieldNotes: >-
    Rufous wings, a pale eyebrow and a white-tipped tail mark it as a tchagra, and the solid black
    crown separates it from the smaller Brown-crowned. Common across the park in all seasons,
    singing most in the morning.

- id: brown-crowned-tchagra
  commonName: Brown-crowned Tchagra
  scientificName: Tchagra australis
  afrikaansName: Rooivlerktjagra
  otherNames: [Three-streaked Tchagra]
  category: bird
  family: Malaconotidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, tan, orange, grey]
  habitats: [thicket, woodland, mopane]
  activity: day
  similarSpecies: [black-crowned-tchagra]
  feeding: >-
    Runs and hops beneath shrubs like a mouse, taking insects from the foot of grass tufts.
  behaviour: >-
    The male rises on loudly whirring wings, then planes down with tail fanned, pouring out a
    descending string of notes.
  habitat: >-
    Thorny thickets and tangled undergrowth in woodland.
  conservation: >-
    Increases where scrub thickens, and loses out where it is cleared for crops.
  fieldNotes: >-
    The crown is brown, edged by a black line above the buff eyebrow, and the underparts are warmer
    than in Black-crowned Tchagra. A widespread but skulking resident, best seen during display
    flights in spring and summer.
