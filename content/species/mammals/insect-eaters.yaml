- id: aardvark
  commonName: Aardvark
  scientificName: Orycteropus afer
  afrikaansName: Erdvark
  otherNames: [Antbear, Ant bear]
  category: mammal
  family: Orycteropodidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [grey, pink, tan, brown]
  habitats: [grassland, woodland, mopane]
  activity: night
  similarSpecies: [ground-pangolin, common-warthog]
  feeding: >-
    Rips into ant and termite nests with spade-like claws and gathers the insects on a long, sticky
    tongue.
  behaviour: >-
    Walks several kilometres a night, alone, sniffing the ground. Its abandoned burrows house
    warthogs, porcupines, hyenas and wild dog pups.
  habitat: >-
    Open woodland and grassland on soil soft enough to dig.
  conservation: >-
    Widespread but nowhere numerous, and Near Threatened in South Africa. Severe droughts starve it
    by reducing termites, a growing concern as the climate warms.
  fieldNotes: >-
    Pig-sized, with an arched back, a tubular snout, donkey-like ears and a thick, tapering tail
    quite unlike a warthog's. It occurs throughout the park but emerges late and is very rarely
    seen. Winter night drives are best, as it starts earlier in the cold.

- id: ground-pangolin
  commonName: Ground Pangolin
  scientificName: Smutsia temminckii
  afrikaansName: Ietermagog
  otherNames: [Temminck's pangolin, Cape pangolin, Scaly anteater]
  scientificSynonyms: [Manis temminckii]
  category: mammal
  family: Manidae
  iucn: VU
  sizeClass: s
  colours: [brown, tan, grey]
  habitats: [woodland, grassland, mopane, thicket]
  activity: night
  similarSpecies: [aardvark]
  isLocationSensitive: true
  feeding: >-
    Toothless, it laps up a few chosen kinds of ant and termite with an extremely long tongue and
    grinds them in a muscular stomach.
  behaviour: >-
    Walks on its hind legs, with the forefeet tucked up and the tail as a counterweight. When
    threatened it rolls into a ball that defeats even lions.
  habitat: >-
    Savanna with abundant ants and burrows to borrow.
  conservation: >-
    Pangolins are heavily trafficked for their scales, and many also die on electric fences.
  fieldNotes: >-
    The only mammal here with overlapping brown scales, like a walking pine cone; a monitor lizard
    sprawls and has a long neck. Any sighting is exceptional. To protect the animal, tell only a
    ranger where you saw it.

- id: eastern-rock-sengi
  commonName: Eastern Rock Sengi
  scientificName: Elephantulus myurus
  afrikaansName: Klipklaasneus
  otherNames: [Eastern rock elephant shrew, Rock elephant-shrew]
  category: mammal
  family: Macroscelididae
  iucn: LC
  sizeClass: xs
  colours: [grey, brown, tan]
  habitats: [rocky]
  activity: day
  similarSpecies: [four-toed-sengi]
  feeding: >-
    Flicks up ants and termites with its tongue after probing cracks with its mobile snout.
  behaviour: >-
    Pairs share a territory, dashing between boulders in long bounds and drumming their hind feet
    when uneasy. On cold nights it saves energy by falling torpid.
  habitat: >-
    Koppies and rocky slopes with plenty of overhangs.
  conservation: >-
    Its boulder habitat is rarely ploughed or built on, and no decline is known.
  fieldNotes: >-
    Mouse-sized and grey-brown, with a long, twitching nose, big ears and white eye-rings. The
    four-toed sengi is much larger and lives in thickets. Watch the shaded edges of rocks at hilltop
    lookouts in the north, early in the morning when it suns itself.

- id: four-toed-sengi
  commonName: Four-toed Sengi
  scientificName: Petrodromus tetradactylus
  afrikaansName: Bosklaasneus
  otherNames: [Four-toed elephant shrew, Four-toed elephant-shrew]
  category: mammal
  family: Macroscelididae
  iucn: LC
  sizeClass: xs
  colours: [brown, tan, grey, orange]
  habitats: [thicket, riverine, woodland]
  activity: both
  similarSpecies: [eastern-rock-sengi]
  feeding: >-
    Turns over leaf litter for ants, termites, beetles and crickets.
  behaviour: >-
    Keeps a network of runways swept clear of leaves, along which it bolts from danger. It builds no
    nest, and raps the ground with a hind foot in alarm.
  habitat: >-
    Dense evergreen thickets and riverine undergrowth on sand.
  conservation: >-
    Widespread in East Africa, but Near Threatened in South Africa, where its patches of forest are
    small and shrinking.
  fieldNotes: >-
    Rat-sized and thin-legged, with a trunk-like snout, a rusty back and bold white markings around
    the eye. It is about three times the weight of a rock sengi. Restricted to the far north, around
    Punda Maria and Pafuri, and liveliest at dawn and dusk.
