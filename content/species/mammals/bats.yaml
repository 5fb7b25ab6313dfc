- id: wahlbergs-epauletted-fruit-bat
  commonName: Wahlberg's Epauletted Fruit Bat
  scientificName: Epomophorus wahlbergi
  afrikaansName: Wahlberg se witkolvrugtevlermuis
  otherNames: [Fruit bat]
  category: mammal
  family: Pteropodidae
  iucn: LC
  sizeClass: xs
  colours: [brown, tan, grey]
  habitats: [camp, riverine, woodland]
  activity: both
  similarSpecies: [mauritian-tomb-bat, egyptian-slit-faced-bat]
  feeding: >-
    Carries ripe figs and other soft fruit to a perch, swallows the juice and drops the pulp. It
    also visits flowers for nectar.
  behaviour: >-
    Navigates by sight and smell. Courting males flare white shoulder tufts and repeat a metallic
    ping for hours.
  habitat: >-
    Riverine forest and camps with large fig trees.
  conservation: >-
    Common, and valuable for spreading the seeds of sycamore figs along the rivers.
  fieldNotes: >-
    A large fawn bat with a dog-like face and white tufts at the base of the ears. Peters's
    epauletted fruit bat, which roosts alongside it, cannot be separated by sight. Clusters hang
    under thatched roofs at Skukuza by day. Never handle any bat.

- id: mauritian-tomb-bat
  commonName: Mauritian Tomb Bat
  scientificName: Taphozous mauritianus
  afrikaansName: Witlyfvlermuis
  otherNames: [Tomb bat]
  category: mammal
  family: Emballonuridae
  iucn: LC
  sizeClass: xs
  colours: [grey, white, brown]
  habitats: [camp, woodland, riverine]
  activity: both
  similarSpecies: [egyptian-slit-faced-bat, wahlbergs-epauletted-fruit-bat]
  feeding: >-
    Chases moths in fast flight through open air, and occasionally snaps up a butterfly passing its
    daytime perch.
  behaviour: >-
    Roosts in the open in small, well-spaced groups, wide awake, and scuttles sideways around a
    corner if approached. Some of its calls are audible to people.
  habitat: >-
    Shaded walls and tree trunks in savanna, often near rivers.
  conservation: >-
    Found across much of Africa and on Indian Ocean islands, and has gained roosts from buildings.
  fieldNotes: >-
    Grizzled grey above and pure white below, with a pointed face. It clings head-down with its
    belly against the surface, whereas fruit bats hang free. Check outside walls just below the
    eaves of camp bungalows during the day.

- id: egyptian-slit-faced-bat
  commonName: Egyptian Slit-faced Bat
  scientificName: Nycteris thebaica
  afrikaansName: Gewone spleetneusvlermuis
  otherNames: [Common slit-faced bat]
  category: mammal
  family: Nycteridae
  iucn: LC
  sizeClass: xs
  colours: [brown, grey, tan]
  habitats: [camp, woodland, riverine]
  activity: night
  similarSpecies: [mauritian-tomb-bat, wahlbergs-epauletted-fruit-bat]
  feeding: >-
    Listens for the rustle of crickets, beetles and even scorpions, then plucks them from the ground
    or from leaves.
  behaviour: >-
    Flies slowly and nimbly, echolocating in whispers. It carries prey to a regular night perch,
    under which wings and legs pile up.
  habitat: >-
    Savanna, roosting in culverts, caves, hollow baobabs and roofs.
  conservation: >-
    Among Africa's most widespread bats, at risk mainly when roosts are disturbed or fumigated.
  fieldNotes: >-
    A small buff-brown bat with extraordinarily long, upright ears and a groove down the middle of
    the face. The tomb bat has short ears and a grizzled grey back. Look for one hanging under a
    camp veranda or thatched shelter after dark.
