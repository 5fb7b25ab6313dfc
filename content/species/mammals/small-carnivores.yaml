- id: african-civet
  commonName: African Civet
  scientificName: Civettictis civetta
  afrikaansName: Afrikaanse siwet
  otherNames: [Civet cat]
  scientificSynonyms: [Viverra civetta, Civettictis civetta australis]
  category: mammal
  family: Viverridae
  iucn: LC
  sizeClass: s
  colours: [grey, black, white]
  habitats: [riverine, thicket, woodland, mopane, grassland, camp]
  activity: night
  similarSpecies: [large-spotted-genet, common-genet, honey-badger]
  feeding: >-
    Eats insects, rodents, fruit and carrion, and is one of the few mammals able to stomach toxic
    millipedes.
  behaviour: >-
    Plods alone along regular paths with its head low. Its middens, called civetries, are full of
    seeds and bleached millipede rings.
  habitat: >-
    Woodland and thickets with dense undergrowth, usually near water.
  conservation: >-
    Long kept in Ethiopia for a musk used in perfume. Locally, traffic and poisoned bait are the
    greater dangers.
  fieldNotes: >-
    The size of a spaniel, grey with black blotches, black legs and a raccoon-like mask. Genets are
    far smaller and slimmer, and climb trees. Regular on night drives throughout the park, and
    sometimes glimpsed outside camp fences soon after dark.

- id: common-genet
  commonName: Common Genet
  scientificName: Genetta genetta
  afrikaansName: Kleinkolmuskejaatkat
  otherNames: [Small-spotted genet]
  scientificSynonyms: [Genetta felina]
  category: mammal
  family: Viverridae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [grey, black, white, tan, brown]
  habitats: [woodland, mopane, grassland, thicket, rocky, camp, riverine]
  activity: night
  similarSpecies: [large-spotted-genet, african-civet]
  feeding: >-
    Pounces on mice, geckos, scorpions and large insects, and takes roosting birds from low
    branches.
  behaviour: >-
    A solitary night hunter that works mostly on the ground but climbs at once when alarmed,
    bristling the crest along its back.
  habitat: >-
    Drier, more open woodland than the large-spotted genet uses, often far from rivers.
  conservation: >-
    One of Africa's most widespread small carnivores, and long established in Spain and France.
    Southern animals are sometimes treated as a separate species.
  fieldNotes: >-
    Long, low and cat-like, with small black spots, a dark chin, dark legs and a ringed tail that
    usually ends in white. The large-spotted genet's tail ends in black. Watch for eyeshine in open
    thornveld on night drives in the central park.

- id: large-spotted-genet
  commonName: Large-spotted Genet
  scientificName: Genetta maculata
  afrikaansName: Rooikolmuskejaatkat
  otherNames: [Rusty-spotted genet, Blotched genet]
  scientificSynonyms:
    - Genetta fieldiana
    - Genetta tigrina
    - Genetta tigrina tigrina
    - Genetta rubiginosa
  category: mammal
  family: Viverridae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [grey, tan, black, brown, white]
  habitats: [riverine, thicket, woodland, camp, mopane]
  activity: night
  similarSpecies: [common-genet, african-civet]
  feeding: >-
    Rodents and insects form most of the diet, with frogs, nestlings and some fruit.
  behaviour: >-
    An agile climber that flows along branches and sleeps alone in a tree hollow or roof by day. It
    emerges an hour or so after sunset.
  habitat: >-
    Riverine forest, thickets and well-wooded camps near water.
  conservation: >-
    Adapts well to living beside people, although it is killed for raiding poultry. Scraps make camp
    animals bold, so never feed them.
  fieldNotes: >-
    Told from the common genet by a black tail tip, pale chin and legs, and larger spots that often
    have rusty centres. This is the genet most visitors see, slipping through trees and rafters in
    riverside camps around supper time.

- id: honey-badger
  commonName: Honey Badger
  scientificName: Mellivora capensis
  afrikaansName: Ratel
  scientificSynonyms: [Mellivora capensis capensis]
  category: mammal
  family: Mustelidae
  iucn: LC
  sizeClass: s
  colours: [black, grey, white]
  habitats: [woodland, grassland, mopane, thicket, riverine, camp]
  activity: both
  similarSpecies: [african-civet]
  feeding: >-
    Digs out rodents, scorpions, lizards and grubs, kills snakes, including cobras, and tears open
    hives for the bee brood.
  behaviour: >-
    Jogs about alone, nose down; a twosome is usually a mother with her large cub. Thick, loose skin
    lets it twist round and bite an attacker.
  habitat: >-
    Almost any terrain, sheltering in old aardvark burrows, termite mounds or holes of its own
    digging.
  conservation: >-
    Persecuted by beekeepers and poultry farmers, and slow to recover because females rear one cub
    at a time.
  fieldNotes: >-
    Low, broad and black, with a grey-white mantle from crown to tail; the civet is taller and
    spotted. Often out early on winter mornings, and known for raiding bins at Satara and Tamboti
    after dark. Give it plenty of room.

- id: african-clawless-otter
  commonName: African Clawless Otter
  scientificName: Aonyx capensis
  afrikaansName: Groototter
  otherNames: [Cape clawless otter]
  scientificSynonyms: [Lutra capensis, Aonyx capensis capensis]
  category: mammal
  family: Mustelidae
  iucn: NT
  sizeClass: s
  colours: [brown, white, black]
  habitats: [water, riverine]
  activity: both
  similarSpecies: [marsh-mongoose]
  feeding: >-
    Feels under stones for crabs with nimble, clawless fingers, and also catches frogs and slow
    fish.
  behaviour: >-
    Alone or in small families, most active at dawn and dusk. After swimming it rolls dry on sand or
    grass.
  habitat: >-
    Permanent rivers and pools with reeds and boulders for shelter.
  conservation: >-
    Declining as rivers are polluted, silted and pumped dry. Kruger's large rivers all rise outside
    the park, beyond its protection.
  fieldNotes: >-
    Sleek and chocolate brown, with a white chin and throat and a thick, tapering tail. The marsh
    mongoose is smaller, shaggier and dark-throated. Seldom seen: scan from bridges over the Sabie
    and Crocodile rivers at sunrise, and look for droppings full of crab shell.

- id: banded-mongoose
  commonName: Banded Mongoose
  scientificName: Mungos mungo
  afrikaansName: Gebande muishond
  category: mammal
  family: Herpestidae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [grey, brown, black, tan]
  habitats: [woodland, riverine, thicket, grassland, camp, mopane]
  activity: day
  similarSpecies: [common-dwarf-mongoose, slender-mongoose]
  feeding: >-
    Scratches through litter and dung for beetles, grubs and millipedes. Eggs and snails are hurled
    backwards between the legs against a rock.
  behaviour: >-
    Troops of ten to thirty keep in touch with constant chirring. Females often give birth on the
    same night, and each pup gains an adult escort.
  habitat: >-
    Open woodland and river fringes with termite mounds for dens.
  conservation: >-
    Widespread and stable, though troops that feed on refuse are more prone to disease.
  fieldNotes: >-
    Grizzled grey-brown with about a dozen dark bars across the back, and several times the weight
    of the plain dwarf mongoose. Troops stream across roads in the morning and late afternoon,
    particularly in the south; wait for the stragglers.

- id: common-dwarf-mongoose
  commonName: Common Dwarf Mongoose
  scientificName: Helogale parvula
  afrikaansName: Dwergmuishond
  otherNames: [Dwarf mongoose]
  scientificSynonyms: [Helogale parvula parvula]
  category: mammal
  family: Herpestidae
  iucn: LC
  sizeClass: xs
  colours: [brown, black, red, grey]
  habitats: [woodland, mopane, thicket, rocky, camp, grassland]
  activity: day
  similarSpecies: [slender-mongoose, banded-mongoose]
  feeding: >-
    Termites, beetles, crickets, spiders and scorpions, with an occasional gecko. Hornbills follow
    to catch what it flushes, and warn of raptors in return.
  behaviour: >-
    A dominant pair breeds while the rest of the group babysit and take turns on sentry duty.
  habitat: >-
    Dry woodland dotted with old termite mounds and fallen logs.
  conservation: >-
    Africa's smallest carnivore is also among Kruger's commonest, and faces no serious threat.
  fieldNotes: >-
    Tiny, glossy and evenly dark brown, with a pinkish nose, and always in company. The slender
    mongoose is solitary, with a long black-tipped tail. Groups sunbathe on roadside termite mounds
    after sunrise; switch off the engine and curiosity soon brings them out again.

- id: slender-mongoose
  commonName: Slender Mongoose
  scientificName: Herpestes sanguineus
  afrikaansName: Swartkwasmuishond
  otherNames: [Black-tipped mongoose]
  scientificSynonyms: [Galerella sanguinea, Galerella sanguineus]
  category: mammal
  family: Herpestidae
  iucn: LC
  sizeClass: xs
  colours: [brown, red, tan, grey, black, orange]
  habitats: [woodland, thicket, mopane, rocky, grassland, riverine]
  activity: day
  similarSpecies: [common-dwarf-mongoose, smiths-bush-squirrel]
  feeding: >-
    A quick hunter of lizards, mice, grasshoppers and small snakes, which also climbs for eggs and
    nestlings.
  behaviour: >-
    Forages alone by day and is more at home in trees than other mongooses. Scolding birds often
    give it away.
  habitat: >-
    Any bushveld with logs, rocks or thickets to dive into.
  conservation: >-
    Found across most of Africa south of the Sahara, and tolerant of farms and suburbs. Eagles are
    its main enemies.
  fieldNotes: >-
    Thin and stoat-like, reddish or grizzled brown, with a long tail ending in a black tuft that
    dwarf mongooses and squirrels lack. Typically seen anywhere in the park shooting across the
    road, the tail tip curling upwards as it reaches cover.

- id: marsh-mongoose
  commonName: Marsh Mongoose
  scientificName: Atilax paludinosus
  afrikaansName: Kommetjiegatmuishond
  otherNames: [Water mongoose]
  category: mammal
  family: Herpestidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, black]
  habitats: [water, riverine]
  activity: night
  similarSpecies: [african-clawless-otter, white-tailed-mongoose]
  feeding: >-
    Probes mud with long, unwebbed fingers for crabs, frogs and mussels, smashing hard shells by
    rearing up and throwing them down.
  behaviour: >-
    Patrols the same stretch of bank alone from dusk, and swims and dives well when pursued.
  habitat: >-
    Reed beds and tangled growth along rivers, streams and dams.
  conservation: >-
    Still widespread, but it disappears where waterside vegetation is cleared or marshes are
    drained.
  fieldNotes: >-
    A stocky, shaggy, uniformly dark brown mongoose with a tapering tail. The otter is much larger
    and has a white throat. Rarely seen, although its splayed prints mark the mud; watch the water's
    edge when a night drive crosses a low bridge.

- id: white-tailed-mongoose
  commonName: White-tailed Mongoose
  scientificName: Ichneumia albicauda
  afrikaansName: Witstertmuishond
  category: mammal
  family: Herpestidae
  iucn: LC
  sizeClass: s
  colours: [grey, white, black, brown]
  habitats: [woodland, grassland, riverine, thicket]
  activity: night
  similarSpecies: [marsh-mongoose, african-civet]
  feeding: >-
    Mostly termites, dung beetles and their grubs, picked up on a zigzag walk, along with frogs,
    mice and berries.
  behaviour: >-
    Seldom out by day, and usually alone. If cornered it fans the long hair of its rump and tail and
    releases a foul scent.
  habitat: >-
    Well-watered woodland and grassland, resting in disused burrows.
  conservation: >-
    Ranges from here to Senegal and Arabia with no major threats, though many die on roads at night.
  fieldNotes: >-
    The largest mongoose in the park: shaggy grey, with long black legs, a raised rump and a bushy
    white tail. The much rarer Selous's mongoose is smaller, with white only towards the tip. Night
    drives in the south and centre find it fairly regularly.
