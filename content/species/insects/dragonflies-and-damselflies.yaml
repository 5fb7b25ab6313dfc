- id: broad-scarlet
  commonName: Broad Scarlet
  scientificName: Crocothemis erythraea
  otherNames: [Scarlet dragonfly, Scarlet darter]
  category: insect
  family: Libellulidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [red, tan, brown, yellow]
  habitats: [water, riverine, grassland, camp]
  activity: day
  similarSpecies: [red-veined-dropwing]
  feeding: >-
    Darts from a perch to catch midges and flies. The larva hunts small aquatic animals among
    submerged plants.
  behaviour: >-
    Males guard a stretch of bank and clash with rivals. Mating takes only seconds, after which the
    female flicks her eggs onto the water.
  habitat: >-
    Sunny dams, pans and sluggish, reedy river channels.
  conservation: >-
    Common throughout Africa, and spreading north through Europe as the climate warms.
  fieldNotes: >-
    The male is vivid scarlet from eyes to tail, with a wide, flattened abdomen and amber wing
    bases; females are yellow-brown. Dropwings are slimmer, with black side markings. Look on low
    stems in front of hides in summer.

- id: red-veined-dropwing
  commonName: Red-veined Dropwing
  scientificName: Trithemis arteriosa
  category: insect
  family: Libellulidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [red, orange, black, yellow, brown]
  habitats: [water, riverine, camp]
  activity: day
  similarSpecies: [broad-scarlet]
  feeding: >-
    Snatches gnats and other small fliers in brief sallies, returning to the same twig to chew them.
  behaviour: >-
    Lowers its wings forwards on landing. In fierce heat it points its abdomen at the sun to reduce
    the area being warmed.
  habitat: >-
    Pools, dams and slow stretches of river.
  conservation: >-
    One of Africa's most abundant dragonflies, quickly finding even isolated waterholes.
  fieldNotes: >-
    Males have red wing veins and a thin red abdomen marked with black towards the tip, which the
    broad scarlet lacks. Females are yellowish. Perches prominently on waterside sticks at nearly
    every causeway, all year but most commonly in summer.

- id: southern-banded-groundling
  commonName: Southern Banded Groundling
  scientificName: Brachythemis leucosticta
  otherNames: [Banded groundling]
  category: insect
  family: Libellulidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [black, brown, tan, yellow]
  habitats: [water, riverine, grassland, camp]
  activity: day
  feeding: >-
    Catches tiny insects flushed from the grass by the feet of large animals.
  behaviour: >-
    Groups skim along at ankle height beside buffalo, antelope or people, and settle on the ground
    whenever their escort stops.
  habitat: >-
    Bare, trampled shores of dams, pans and broad rivers.
  conservation: >-
    Common, and one of the few dragonflies to benefit from heavy trampling around water.
  fieldNotes: >-
    Mature males are small and black, with a dark band across each wing that no other common
    dragonfly here shows. Females are yellowish with dark markings, and clear-winged. Scan the mud
    at Sunset Dam, or walk across a riverside camp lawn and see whether they follow.

- id: wandering-glider
  commonName: Wandering Glider
  scientificName: Pantala flavescens
  otherNames: [Globe skimmer, Pantala]
  category: insect
  family: Libellulidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [orange, yellow, tan, brown, red]
  habitats: [grassland, woodland, water, mopane, camp]
  activity: day
  similarSpecies: [broad-scarlet]
  feeding: >-
    Feeds on the wing on midges, mosquitoes and flying termites, often in loose swarms.
  behaviour: >-
    Rides the winds of storm fronts, and is thought to cross the Indian Ocean. Its larvae mature
    within weeks, before their puddle dries.
  habitat: >-
    Open air over any terrain, breeding in temporary rain pools.
  conservation: >-
    The most widespread dragonfly on Earth, needing no permanent wetland.
  fieldNotes: >-
    Yellowish orange with a tapering body and long, clear, very broad-based wings. It glides
    endlessly and hangs vertically to rest, whereas scarlets perch level beside water. Appears over
    roads and lawns ahead of summer thunderstorms, often keeping pace with cars.

- id: tigertail
  commonName: Tigertail
  scientificName: Ictinogomphus ferox
  otherNames: [Common tigertail]
  category: insect
  family: Gomphidae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [yellow, black, green]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [wandering-glider]
  feeding: >-
    A powerful hunter of flying insects, including butterflies and smaller dragonflies. Its squat
    larva lurks in bottom mud and debris.
  behaviour: >-
    The male keeps watch from the tip of a reed, rushing out at trespassers and coming back to the
    same lookout.
  habitat: >-
    Reed-fringed rivers and dams.
  conservation: >-
    Widespread in tropical Africa, and more tolerant of still, artificial waters than most
    clubtails.
  fieldNotes: >-
    About 8 cm long and boldly banded yellow and black, with leaf-like flaps near the tail tip. Its
    eyes are set apart, unlike those of emperors and gliders. Check exposed stems from bridges on
    the Sabie and Letaba from November to April.

- id: dancing-jewel
  commonName: Dancing Jewel
  scientificName: Platycypha caligata
  category: insect
  family: Chlorocyphidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [blue, red, white, black, brown]
  habitats: [water, riverine, rocky]
  activity: day
  feeding: >-
    Picks midges and other tiny insects from the air just above the current.
  behaviour: >-
    A courting male hovers before the female, waving the white inner faces of his flattened legs.
    Rivals are shown the red outer sides as well.
  habitat: >-
    Flowing, partly shaded water with rocks and driftwood.
  conservation: >-
    Common and fairly tolerant of disturbed rivers, provided that they keep flowing all year.
  fieldNotes: >-
    A short, stout damselfly. The male's sky-blue abdomen, reddish thorax and red and white legs are
    unique; females are mottled brown. Use binoculars on stones beside rapids at low bridges over
    the Sabie on sunny summer days.
