- id: southern-african-python
  commonName: Southern African Python
  scientificName: Python natalensis
  afrikaansName: Luislang
  otherNames: [African rock python, Rock python]
  scientificSynonyms: [Python sebae natalensis]
  category: reptile
  family: Pythonidae
  iucn: LC
  sizeClass: xl
  colours: [brown, tan, grey, green, black]
  habitats: [riverine, water, rocky, woodland, thicket, mopane, grassland]
  activity: both
  similarSpecies: [puff-adder]
  feeding: >-
    Ambushes and constricts cane rats, hares, monkeys, game birds and antelope up to the size of an
    impala. A big meal lasts for months.
  behaviour: >-
    Senses warm prey with pits in its lips. The female coils around her eggs and stays with the
    hatchlings for about two weeks.
  habitat: >-
    Riverine bush, reed beds and rocky outcrops; it often lies submerged.
  conservation: >-
    Protected by law, but killed for skins and traditional medicine and by electric fences.
  fieldNotes: >-
    Far the heaviest snake here, reaching four metres or more, with glossy brown blotches and a dark
    spearhead on the crown. Puff adders are short and rough-scaled. Look on sunny river banks on
    winter mornings. It has no venom, but bites severely and has on rare occasions killed people.

- id: spotted-bush-snake
  commonName: Spotted Bush Snake
  scientificName: Philothamnus semivariegatus
  afrikaansName: Gespikkelde bosslang
  otherNames: [Variegated bush snake]
  category: reptile
  family: Colubridae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [green, black, yellow, brown, blue]
  habitats: [camp, riverine, woodland, thicket, mopane, rocky]
  activity: day
  similarSpecies: [south-eastern-green-snake, boomslang]
  feeding: >-
    Chases geckos, small chameleons and tree frogs by sight.
  behaviour: >-
    Ridged belly scales let it climb straight up bark and brickwork. It sways its neck while
    watching prey and, when alarmed, swells its throat to show blue skin.
  habitat: >-
    Trees, shrubs and thatched buildings, especially along rivers.
  conservation: >-
    Harmless and plentiful, but often killed in mistake for a boomslang or green mamba.
  fieldNotes: >-
    Slender and bright green, with black spots or bars on the front half, a bronzy tail and an
    orange iris. The boomslang is stouter, with a blunt head and much larger eyes. One of the snakes
    most often seen in camps on warm days; leave every green snake alone.

- id: south-eastern-green-snake
  commonName: South-eastern Green Snake
  scientificName: Philothamnus hoplogaster
  afrikaansName: Groenwaterslang
  otherNames: [Green water snake]
  category: reptile
  family: Colubridae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [green, white, yellow]
  habitats: [water, riverine, grassland, camp]
  activity: day
  similarSpecies: [spotted-bush-snake, boomslang]
  feeding: >-
    Catches frogs and small fish, carrying them back to the bank to swallow; it also takes lizards.
  behaviour: >-
    A fine swimmer that hunts by day and sleeps draped on plants over the water. It has no venom and
    relies on speed to escape.
  habitat: >-
    Reed beds, vleis and leafy stream margins.
  conservation: >-
    Widespread in eastern Africa, declining only locally where wetlands and their frogs are lost.
  fieldNotes: >-
    Emerald above and white or yellowish below, about 60 cm long, with a small head, dark eyes and
    sometimes black bars on the forebody. It lacks the bush snake's bronze tail and the boomslang's
    rough scales. Search reeds from hides and low bridges in summer, and keep clear of any green
    snake.

- id: olive-grass-snake
  commonName: Olive Grass Snake
  scientificName: Psammophis mossambicus
  afrikaansName: Olyfgrasslang
  otherNames: [Olive whip snake, Olive sand snake]
  scientificSynonyms: [Psammophis phillipsii mossambicus]
  category: reptile
  family: Psammophiidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [brown, green, grey, tan, yellow]
  habitats: [grassland, riverine, water, woodland, mopane, camp]
  activity: day
  similarSpecies: [black-mamba, short-snouted-grass-snake]
  feeding: >-
    Runs down lizards, rodents, frogs and other snakes, even young mambas.
  behaviour: >-
    Fast and nervous, it lifts its forebody above the grass to look around, then dashes for cover.
    Many have lost their tail tips to predators.
  habitat: >-
    Long grass in moist savanna, often beside vleis and rivers.
  conservation: >-
    Common over much of Africa, and a regular meal for snake eagles.
  fieldNotes: >-
    Robust, olive-brown and up to about 1.8 m long, with a yellowish belly and dark-speckled pale
    lips. The black mamba is greyer, longer and plain-lipped, but never go closer to check. Often
    races across roads on hot days. Its mild venom can cause pain and swelling.

- id: short-snouted-grass-snake
  commonName: Short-snouted Grass Snake
  scientificName: Psammophis brevirostris
  otherNames: [Short-snouted whip snake, Short-snouted sand snake]
  scientificSynonyms: [Psammophis sibilans brevirostris]
  category: reptile
  family: Psammophiidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [brown, tan, green, white, yellow]
  habitats: [grassland, woodland, rocky]
  activity: day
  similarSpecies: [olive-grass-snake, stripe-bellied-sand-snake]
  feeding: >-
    Pursues skinks and other lizards, along with mice, holding on until its mild venom subdues them.
  behaviour: >-
    Sprints into the nearest grass tuft when disturbed and then freezes, trusting its stripes to
    hide it.
  habitat: >-
    Grassland and open, grassy bushveld.
  conservation: >-
    A mainly upland southern African snake that copes well with farmland, although frequent burning
    strips its cover.
  fieldNotes: >-
    Olive-brown, usually with a dashed pale line along the spine and a light stripe on each side. It
    is smaller than the olive grass snake and lacks the sand snake's crisp yellow, black-edged belly
    band. Uncommon in Kruger; try the higher south-west on sunny mornings.

- id: stripe-bellied-sand-snake
  commonName: Stripe-bellied Sand Snake
  scientificName: Psammophis subtaeniatus
  otherNames: [Western yellow-bellied sand snake, Western stripe-bellied sand snake]
  category: reptile
  family: Psammophiidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [brown, yellow, tan, white, black]
  habitats: [mopane, woodland, grassland, rocky, camp]
  activity: day
  similarSpecies: [short-snouted-grass-snake, olive-grass-snake]
  feeding: >-
    Lizards are the main prey, overtaken in a burst of speed, with some frogs, mice and small birds.
  behaviour: >-
    Among the fastest snakes in the region, it stays active in midday heat and climbs into low
    bushes. Its weak venom is not considered dangerous to people.
  habitat: >-
    Dry, open mopane and thornveld.
  conservation: >-
    Abundant in hot, low-lying country, where hornbills and birds of prey are its chief enemies.
  fieldNotes: >-
    Whip-thin and about a metre long, with two cream stripes down a brown back. A bright yellow
    belly bordered by black lines distinguishes it from the grass snakes. Frequently seen streaking
    over gravel roads, particularly in the north.

- id: rufous-beaked-snake
  commonName: Rufous Beaked Snake
  scientificName: Rhamphiophis rostratus
  afrikaansName: Haakneusslang
  scientificSynonyms: [Rhamphiophis oxyrhynchus rostratus]
  category: reptile
  family: Psammophiidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [brown, tan, red, yellow]
  habitats: [woodland, mopane, grassland, thicket]
  activity: day
  similarSpecies: [olive-grass-snake]
  feeding: >-
    Investigates burrows for rodents, lizards, frogs and small snakes; the young also eat insects.
  behaviour: >-
    Digs with its reinforced snout, and jerks its raised head from side to side when surveying its
    surroundings. It is mildly venomous but seldom bites.
  habitat: >-
    Sandy thornveld and bushveld with gerbil holes and termite mounds.
  conservation: >-
    Widespread in East Africa, while its small South African range lies largely within Lowveld
    reserves.
  fieldNotes: >-
    A fairly stout yellowish or reddish brown snake with a hooked, beak-like snout and a dark streak
    through the eye, both absent in the olive grass snake. Occasionally met on sandy roads on warm
    days.

- id: mopane-snake
  commonName: Mopane Snake
  scientificName: Hemirhagerrhis nototaenia
  otherNames: [Eastern bark snake, Bark snake]
  category: reptile
  family: Psammophiidae
  iucn: LC
  sizeClass: s
  colours: [grey, brown, black, tan]
  habitats: [mopane, woodland, camp]
  activity: day
  similarSpecies: [southern-twig-snake]
  feeding: >-
    Takes dwarf geckos, small skinks and gecko eggs, swallowing its catch while dangling from the
    bark.
  behaviour: >-
    Creeps slowly over trunks and rests under loose bark, rarely descending to the ground. It
    subdues its prey with venom and should not be handled.
  habitat: >-
    Mopane and other dry woodland with rough, cracked trees.
  conservation: >-
    Not threatened, although firewood collecting outside reserves removes the dead timber that
    shelters it.
  fieldNotes: >-
    Pencil-thin and about 30 cm long, grey with a dark, zigzag-edged stripe down the back and often
    an orange-tinged tail tip. The twig snake is far longer, with a spear-shaped head. Examine
    mopane trunks closely in the northern camps by day.
