- id: african-wild-dog
  commonName: African Wild Dog
  scientificName: Lycaon pictus
  afrikaansName: Wildehond
  otherNames: [Painted dog, Painted wolf, Cape hunting dog]
  scientificSynonyms: [Lycaon pictus pictus]
  category: mammal
  family: Canidae
  iucn: EN
  sizeClass: m
  otherSizeClass: s
  colours: [black, tan, white, brown, yellow]
  habitats: [woodland, grassland, thicket, mopane, riverine, water]
  activity: day
  similarSpecies: [spotted-hyena, black-backed-jackal]
  feeding: >-
    Packs run down impala and other medium-sized antelope, eat within minutes and regurgitate meat
    for the pups and their minders.
  behaviour: >-
    Usually only the dominant pair breeds, denning in an old aardvark burrow in midwinter. Each hunt
    begins with an excited, twittering greeting ceremony.
  habitat: >-
    Ranges over hundreds of square kilometres of woodland, avoiding the places where lions are
    densest.
  conservation: >-
    Kruger holds South Africa's largest population, a few hundred animals. Snares, rabies and canine
    distemper can destroy whole packs.
  fieldNotes: >-
    Lean and blotched in black, tan and white, with big round ears and a white tail tip; hyenas are
    heavier, with sloping backs. Packs trot along roads at dawn and late afternoon, often near
    Skukuza, Berg-en-Dal and Orpen.

- id: black-backed-jackal
  commonName: Black-backed Jackal
  scientificName: Lupulella mesomelas
  afrikaansName: Rooijakkals
  otherNames: [Silver-backed jackal]
  scientificSynonyms: [Canis mesomelas, Lupulella mesomelas mesomelas]
  category: mammal
  family: Canidae
  iucn: LC
  sizeClass: s
  colours: [tan, red, black, brown, grey, orange, white]
  habitats: [grassland, woodland, mopane, water, thicket]
  activity: both
  similarSpecies: [side-striped-jackal, bat-eared-fox]
  feeding: >-
    Hunts rodents, hares, insects and newborn antelope, eats fallen fruit and darts in to snatch
    scraps at lion kills.
  behaviour: >-
    Pairs stay together for life and announce their territory with wailing yelps. Older offspring
    often help to feed the next litter.
  habitat: >-
    Open, short-grass plains and sparse thornveld.
  conservation: >-
    It has outlasted generations of trapping and poisoning on sheep farms, though rabies and
    distemper cause local crashes.
  fieldNotes: >-
    Reddish flanks meet a sharply defined black and silver saddle, and the tail ends in black. The
    side-striped jackal is greyer, usually with a white tail tip. Look around Satara, Orpen and
    Crocodile Bridge early in the day, or wherever vultures are landing.

- id: side-striped-jackal
  commonName: Side-striped Jackal
  scientificName: Lupulella adusta
  afrikaansName: Witkwasjakkals
  scientificSynonyms: [Canis adustus, Schaeffia adusta, Lupulella adusta adusta]
  category: mammal
  family: Canidae
  iucn: LC
  sizeClass: s
  colours: [grey, brown, tan, white, black]
  habitats: [woodland, thicket, mopane, grassland]
  activity: both
  similarSpecies: [black-backed-jackal]
  feeding: >-
    More omnivorous than its black-backed relative, living on wild fruit, insects, mice and carrion
    as the seasons provide.
  behaviour: >-
    Lives in territorial pairs but often forages alone, mostly after dark. Its call is an owl-like
    hoot or a series of yaps.
  habitat: >-
    Well-watered woodland with longer grass, rather than bare plains.
  conservation: >-
    Widespread in tropical Africa and near its southern limit here. Rabies spread from village dogs
    is a recurring risk.
  fieldNotes: >-
    Greyish, with a pale stripe edged in black along the flank and, usually, a white tip to the dark
    tail. It lacks a crisp black saddle. Thinly spread through the park, it is mostly met on night
    drives or trotting home at first light.

- id: bat-eared-fox
  commonName: Bat-eared Fox
  scientificName: Otocyon megalotis
  afrikaansName: Bakoorvos
  category: mammal
  family: Canidae
  iucn: LC
  sizeClass: s
  colours: [grey, tan, brown, black]
  habitats: [grassland, mopane]
  activity: both
  similarSpecies: [black-backed-jackal, aardwolf]
  feeding: >-
    Harvester termites and beetle grubs, located by sound with the ears tilted to the ground, then
    dug up and chewed at great speed.
  behaviour: >-
    Pairs forage with their young and share a burrow. Fathers do much of the guarding and grooming
    of the cubs.
  habitat: >-
    Dry, open ground with short grass and bare patches.
  conservation: >-
    Common in the arid west of southern Africa; most of Kruger is too bushy and moist to suit it.
  fieldNotes: >-
    A small grizzled fox with enormous ears, a dark mask, black legs and a bushy black-tipped tail.
    Jackals are taller, with far smaller ears. It is a great rarity here, likeliest on open plains,
    and may feed by day in winter.

- id: spotted-hyena
  commonName: Spotted Hyena
  scientificName: Crocuta crocuta
  afrikaansName: Gevlekte hiëna
  otherNames: [Spotted hyaena, Laughing hyena]
  category: mammal
  family: Hyaenidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [brown, tan, grey, black, yellow]
  habitats: [grassland, woodland, mopane, thicket, riverine, camp, water]
  activity: both
  similarSpecies: [brown-hyena, african-wild-dog, aardwolf]
  feeding: >-
    A capable hunter of impala and larger antelope as well as a scavenger. It crushes and digests
    bone, leaving chalk-white droppings.
  behaviour: >-
    Clans are ruled by females, which outweigh the males and pass their rank to their cubs. The
    rising whoop carries for kilometres.
  habitat: >-
    Every habitat in the park, with dens in burrows and road culverts.
  conservation: >-
    Kruger's most numerous large predator, though Near Threatened in South Africa. Snares maim many,
    and animals fed at camp fences grow dangerous and must be destroyed.
  fieldNotes: >-
    Heavy shoulders, a sloping back, rounded ears and a short, blotched coat; the brown hyena is
    shaggy, with pointed ears. Black cubs play beside culverts on tar roads at sunrise, and adults
    patrol camp fences after dark.

- id: brown-hyena
  commonName: Brown Hyena
  scientificName: Parahyaena brunnea
  afrikaansName: Strandjut
  otherNames: [Brown hyaena, Strandwolf]
  scientificSynonyms: [Hyaena brunnea]
  category: mammal
  family: Hyaenidae
  iucn: NT
  sizeClass: m
  otherSizeClass: s
  colours: [brown, black, tan, grey]
  habitats: [woodland, mopane, grassland, rocky]
  activity: night
  similarSpecies: [spotted-hyena, aardwolf]
  feeding: >-
    Chiefly a scavenger that smells out old carcasses from far away, adding eggs, insects and wild
    fruit. It seldom kills anything large.
  behaviour: >-
    Small clans share a den, but members forage alone and quietly, pasting scent on grass stalks as
    they go.
  habitat: >-
    Dry savanna and rocky country where spotted hyenas are few.
  conservation: >-
    Confined to southern Africa, with probably fewer than 10,000 adults. Competition from spotted
    hyenas largely keeps it out of Kruger.
  fieldNotes: >-
    A long, shaggy, dark brown coat with a straw-coloured collar, striped legs and pointed ears
    separates it from the spotted hyena. Only the odd wanderer is reported, nearly always at night,
    so photograph any that you see and tell camp staff.

- id: aardwolf
  commonName: Aardwolf
  scientificName: Proteles cristatus
  afrikaansName: Aardwolf
  otherNames: [Maanhaarjakkals]
  scientificSynonyms: [Proteles cristata]
  category: mammal
  family: Hyaenidae
  iucn: LC
  sizeClass: s
  colours: [tan, yellow, black, brown, grey]
  habitats: [grassland, woodland, mopane]
  activity: night
  similarSpecies: [brown-hyena, bat-eared-fox, african-civet]
  feeding: >-
    Licks snouted harvester termites off the ground with a broad, sticky tongue, sometimes 200,000
    in a night. Its cheek teeth are mere pegs.
  behaviour: >-
    Pairs share a territory but feed separately. When frightened it raises a long mane and seems
    almost to double in size.
  habitat: >-
    Open, dry grassland with plenty of termites and old burrows.
  conservation: >-
    Wrongly blamed for killing lambs, and harmed by poisons sprayed against locusts, but still
    widespread.
  fieldNotes: >-
    Resembles a jackal-sized hyena, buff with a few black vertical stripes, a black muzzle and a
    bushy tail. The civet is lower-slung and blotched. Very rarely seen in Kruger; a night drive
    across open plains is the only realistic chance.
