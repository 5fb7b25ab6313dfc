- id: burchells-coucal
  commonName: Burchell's Coucal
  scientificName: Centropus burchellii
  afrikaansName: Gewone Vleiloerie
  otherNames: [Rainbird]
  scientificSynonyms: [Centropus superciliosus burchellii, Centropus superciliosus]
  category: bird
  family: Cuculidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [brown, white, black, orange]
  habitats: [riverine, thicket, grassland, water, woodland, camp]
  activity: day
  similarSpecies: [senegal-coucal, black-coucal]
  feeding: >-
    Creeps through tangles after large insects, snails, frogs, mice and nestlings.
  behaviour: >-
    Its bubbling call, like water poured from a bottle, is said to foretell rain. It rears its own
    young, with the male doing most of the work.
  habitat: >-
    Reeds, rank grass and thickets, usually near water.
  conservation: >-
    Common even in gardens, and assessed globally together with the White-browed Coucal.
  fieldNotes: >-
    Bulky, with a black cap and tail, red eyes, chestnut wings and cream underparts. Fine barring at
    the base of the tail separates it from Senegal Coucal. Suns itself on roadside bushes on damp
    mornings throughout the park.

- id: senegal-coucal
  commonName: Senegal Coucal
  scientificName: Centropus senegalensis
  afrikaansName: Senegalvleiloerie
  category: bird
  family: Cuculidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [brown, white, black, orange]
  habitats: [thicket, grassland, riverine]
  activity: day
  similarSpecies: [burchells-coucal]
  feeding: >-
    Stalks grasshoppers, caterpillars and small reptiles on the ground, and patrols the edges of
    grass fires.
  behaviour: >-
    Flies weakly and flops into cover with its tail askew. Pairs exchange descending runs of hollow
    hoots.
  habitat: >-
    Long grass, scrub and thickets, both beside rivers and away from water.
  conservation: >-
    Widespread in tropical Africa, where it does well in overgrown farmland.
  fieldNotes: >-
    Almost identical to Burchell's Coucal but a little smaller, with a plain black rump and tail
    base; young birds are barred and cannot be safely told apart. Its main range lies beyond the
    Limpopo, but a few are found in the far north, in damp ground around Punda Maria.

- id: black-coucal
  commonName: Black Coucal
  scientificName: Centropus grillii
  afrikaansName: Swartvleiloerie
  scientificSynonyms: [Centropus bengalensis grillii]
  category: bird
  family: Cuculidae
  iucn: LC
  sizeClass: m
  colours: [black, brown, orange]
  habitats: [grassland, water]
  activity: day
  similarSpecies: [burchells-coucal]
  feeding: >-
    Hunts low in wet grass for grasshoppers, beetles, spiders and small frogs.
  behaviour: >-
    The larger female sings and defends a territory containing several males, each of which tends a
    nest on his own.
  habitat: >-
    Tall, seasonally flooded grassland and marshes.
  conservation: >-
    Very local in South Africa, as grazing and burning remove the rank growth it needs.
  fieldNotes: >-
    Breeding birds are black with chestnut wings, lacking the white underparts of Burchell's Coucal;
    at other times they are streaky buff. Seen mainly in wet summers, perched on grass stems in
    vleis north and south of Lower Sabie and on the northern plains.

- id: diederik-cuckoo
  commonName: Diederik Cuckoo
  scientificName: Chrysococcyx caprius
  afrikaansName: Diederikkie
  otherNames: [Diederick Cuckoo, Dideric Cuckoo, Didric Cuckoo]
  category: bird
  family: Cuculidae
  iucn: LC
  gbifTaxonKey: 2496333
  sizeClass: s
  otherSizeClass: xs
  colours: [green, white, brown]
  habitats: [woodland, riverine, camp, water]
  activity: day
  similarSpecies: [klaass-cuckoo]
  feeding: >-
    Gleans caterpillars from foliage, flicking out their gut contents before eating them.
  behaviour: >-
    Males call a persistent dee-dee-dee-diederik, often in gliding flight. Females slip into the
    nests of weavers, bishops and sparrows to lay.
  habitat: >-
    Open woodland, reedbeds and camps with weaver colonies.
  conservation: >-
    Has spread along with its hosts into farmland and suburbs.
  fieldNotes: >-
    Glossy bronze-green and white, with red eyes, barred flanks and white spots on the wings.
    Klaas's Cuckoo has plain wings and only a small mark behind the eye. Common and conspicuous from
    October to March, often being chased by weavers.

- id: klaass-cuckoo
  commonName: Klaas's Cuckoo
  scientificName: Chrysococcyx klaas
  afrikaansName: Meitjie
  category: bird
  family: Cuculidae
  iucn: LC
  gbifTaxonKey: 2496316
  sizeClass: s
  otherSizeClass: xs
  colours: [green, white, brown]
  habitats: [riverine, woodland, camp]
  activity: day
  similarSpecies: [diederik-cuckoo]
  feeding: >-
    Takes caterpillars, butterflies and bugs from among the leaves, where its colour hides it
    perfectly.
  behaviour: >-
    Whistles a wistful may-i-kie a few times and then pauses. Its foster parents are sunbirds,
    batises and small warblers.
  habitat: >-
    Leafy woodland and the edges of riverine forest.
  conservation: >-
    Using many different hosts protects it against a decline in any one of them.
  fieldNotes: >-
    The male is vivid green and pure white, with a small white flash behind a dark eye and none of
    the Diederik's wing spots. Females are bronze and finely barred. Most vocal in spring and
    summer, though some stay through the Lowveld winter.

- id: great-spotted-cuckoo
  commonName: Great Spotted Cuckoo
  scientificName: Clamator glandarius
  afrikaansName: Gevlekte Koekoek
  category: bird
  family: Cuculidae
  iucn: LC
  sizeClass: m
  colours: [grey, brown, white, tan]
  habitats: [woodland, grassland]
  activity: day
  similarSpecies: [levaillants-cuckoo, jacobin-cuckoo]
  feeding: >-
    Hops about on the ground or in bushes for hairy caterpillars that most birds reject.
  behaviour: >-
    Lays in the nests of crows and starlings. Its chick does not evict the host's young, but often
    outcompetes them.
  habitat: >-
    Open thorn savanna and dry woodland.
  conservation: >-
    Stable overall, its local fortunes following those of the starlings it parasitises.
  fieldNotes: >-
    Large and long-tailed, with a grey crest, creamy throat and dark wings covered in white spots,
    which the other crested cuckoos lack. Juveniles have black caps and rusty wing patches.
    Widespread but scarce; listen for its harsh chatter from October to March.

- id: jacobin-cuckoo
  commonName: Jacobin Cuckoo
  scientificName: Clamator jacobinus
  afrikaansName: Bontnuwejaarsvoël
  otherNames: [Pied Cuckoo, Pied Crested Cuckoo]
  scientificSynonyms: [Oxylophus jacobinus]
  category: bird
  family: Cuculidae
  iucn: LC
  gbifTaxonKey: 2496468
  sizeClass: m
  colours: [black, white]
  habitats: [woodland, thicket, grassland, mopane]
  activity: day
  similarSpecies: [levaillants-cuckoo, black-cuckoo]
  feeding: >-
    Eats mainly spiny and hairy caterpillars, gathering wherever there is an outbreak.
  behaviour: >-
    Restless and noisy. The male draws off a pair of bulbuls while the female drops a large white
    egg into their nest.
  habitat: >-
    Thornveld and mixed bush with low thickets.
  conservation: >-
    Its hosts are among the commonest of birds, so it faces little risk.
  fieldNotes: >-
    Crested and black above, with a white wing patch and clean white underparts; Levaillant's has a
    striped throat. An all-black form keeps the crest and wing patch, unlike Black Cuckoo.
    Widespread from October to April, arriving with the rains.

- id: levaillants-cuckoo
  commonName: Levaillant's Cuckoo
  scientificName: Clamator levaillantii
  afrikaansName: Gestreepte Nuwejaarsvoël
  otherNames: [Striped Cuckoo, Striped Crested Cuckoo]
  scientificSynonyms: [Oxylophus levaillantii]
  category: bird
  family: Cuculidae
  iucn: LC
  sizeClass: m
  colours: [black, white]
  habitats: [woodland, riverine, thicket]
  activity: day
  similarSpecies: [jacobin-cuckoo]
  feeding: >-
    Works through dense foliage for caterpillars, and takes flying termites after rain.
  behaviour: >-
    Parasitises Arrow-marked Babblers, matching their blue eggs. The whole babbler group then feeds
    the young cuckoo, which imitates their calls.
  habitat: >-
    Well-developed woodland and bush along watercourses.
  conservation: >-
    Can breed only where babbler groups flourish, as they do throughout the park.
  fieldNotes: >-
    Bigger and longer-tailed than Jacobin Cuckoo, with heavy black streaks on the white throat and
    chest. A loud kreeu-kreeu followed by a chatter gives it away. A fairly common visitor from
    October to April, in well-wooded parts of the park.

- id: red-chested-cuckoo
  commonName: Red-chested Cuckoo
  scientificName: Cuculus solitarius
  afrikaansName: Piet-my-vrou
  otherNames: [Piet-my-vrou]
  category: bird
  family: Cuculidae
  iucn: LC
  gbifTaxonKey: 5231903
  sizeClass: m
  colours: [grey, orange, brown, white]
  habitats: [riverine, woodland, camp]
  activity: day
  similarSpecies: [african-cuckoo, black-cuckoo, common-cuckoo]
  feeding: >-
    Feeds high in trees on hairy caterpillars, with some beetles and grasshoppers.
  behaviour: >-
    The male repeats three falling notes, piet-my-vrou, for hours and sometimes through the night.
    Robin-chats and scrub robins raise its young. The egg is often chocolate brown, and the
    hatchling heaves its nest mates overboard.
  habitat: >-
    Riverine forest and tall, closed woodland.
  conservation: >-
    Wooded gardens full of robin-chats have given it new breeding grounds.
  fieldNotes: >-
    Dark grey above with a barred belly and a broad rusty breast, which African Cuckoo lacks. It is
    maddeningly hard to see, sitting still within the canopy. A common visitor from September to
    April; follow the call in leafy camps such as Skukuza.

- id: black-cuckoo
  commonName: Black Cuckoo
  scientificName: Cuculus clamosus
  afrikaansName: Swartkoekoek
  category: bird
  family: Cuculidae
  iucn: LC
  sizeClass: m
  colours: [black]
  habitats: [woodland, riverine, thicket]
  activity: day
  similarSpecies: [jacobin-cuckoo, fork-tailed-drongo, black-cuckooshrike]
  feeding: >-
    Picks caterpillars from the crowns of trees, along with termites and other soft insects.
  behaviour: >-
    Drawls a mournful, rising "I'm so sad" from one perch, sometimes breaking into a wild, whirling
    bubble. It lays in boubou nests.
  habitat: >-
    Dense thorn woodland and riverside thickets.
  conservation: >-
    Thickening bush suits its hosts, so its habitat is not in short supply.
  fieldNotes: >-
    All dark except for small white tips to the tail. It lacks the crest and wing patch of a black
    Jacobin Cuckoo, and the drongo's fork. Follow the call on summer mornings between October and
    February.

- id: african-cuckoo
  commonName: African Cuckoo
  scientificName: Cuculus gularis
  afrikaansName: Afrikaanse Koekoek
  otherNames: [African Grey Cuckoo]
  category: bird
  family: Cuculidae
  iucn: LC
  sizeClass: m
  colours: [grey, white]
  habitats: [woodland, mopane]
  activity: day
  similarSpecies: [common-cuckoo, red-chested-cuckoo, shikra]
  feeding: >-
    Searches foliage for caterpillars, now and then dropping to the ground for them.
  behaviour: >-
    Lays only in the nests of Fork-tailed Drongos, which spot and reject many of its closely matched
    eggs. The call is a hoopoe-like hoop-hoop.
  habitat: >-
    Open woodland with tall, well-spaced trees.
  conservation: >-
    Never numerous, but secure as long as its single host remains common.
  fieldNotes: >-
    Grey and hawk-like, with a barred belly. The bill is broadly yellow at the base and the outer
    tail is barred, where Common Cuckoo's is spotted. Present throughout the park from September to
    April, calling mostly before the new year.

- id: common-cuckoo
  commonName: Common Cuckoo
  scientificName: Cuculus canorus
  afrikaansName: Europese Koekoek
  otherNames: [European Cuckoo, Eurasian Cuckoo]
  category: bird
  family: Cuculidae
  iucn: LC
  gbifTaxonKey: 5231918
  sizeClass: m
  colours: [grey, white]
  habitats: [woodland, mopane]
  activity: day
  similarSpecies: [african-cuckoo, red-chested-cuckoo]
  feeding: >-
    Fattens on caterpillars, including irritant kinds whose hairs it sheds with its stomach lining.
  behaviour: >-
    The famous two-note song is left behind in Eurasia; here it is silent, solitary and does not
    breed.
  habitat: >-
    Savanna woodland of many types.
  conservation: >-
    Falling in western Europe, where large moths have dwindled and drought makes migration harder.
  fieldNotes: >-
    Extremely like African Cuckoo, but the bill is mostly black with just a little yellow at the
    base. Some females are rufous and barred. An inconspicuous visitor from November to April,
    usually noticed as it flies low across a road.
