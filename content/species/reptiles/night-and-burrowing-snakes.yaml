- id: brown-house-snake
  commonName: Brown House Snake
  scientificName: Boaedon capensis
  afrikaansName: Bruinhuisslang
  otherNames: [Common house snake]
  scientificSynonyms: [Lamprophis capensis, Lamprophis fuliginosus]
  category: reptile
  family: Lamprophiidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [brown, tan, red, white]
  habitats: [camp, woodland, grassland, rocky, mopane]
  activity: night
  similarSpecies: [brown-water-snake, red-lipped-snake]
  feeding: >-
    Constricts mice and rats, and can clear a whole nest in one visit. Youngsters live on geckos and
    skinks.
  behaviour: >-
    Prowls slowly along walls and through burrows after dark. It has no venom, though it may nip in
    self-defence.
  habitat: >-
    Nearly any habitat, and particularly at home around buildings.
  conservation: >-
    One of southern Africa's commonest snakes, and a useful ally against rodents wherever it is
    tolerated.
  fieldNotes: >-
    Smooth and reddish brown with a pearly belly. Two cream lines on each side of the head, one
    running above the eye, distinguish it from other plain brown snakes. Turns up on camp paths
    throughout the park on warm evenings.

- id: brown-water-snake
  commonName: Brown Water Snake
  scientificName: Lycodonomorphus rufulus
  afrikaansName: Bruinwaterslang
  otherNames: [Common water snake]
  category: reptile
  family: Lamprophiidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [brown, green, pink, yellow, black, grey]
  habitats: [water, riverine]
  activity: both
  similarSpecies: [brown-house-snake, red-lipped-snake]
  feeding: >-
    Seizes frogs, tadpoles and small fish, squeezing larger victims in its coils, and sometimes robs
    nests in the reeds.
  behaviour: >-
    A gentle, non-venomous snake that hunts underwater at night and lies up beneath waterside stones
    or logs. Where streams are shaded it often forages by day too.
  habitat: >-
    Margins of permanent streams, vleis and dams.
  conservation: >-
    Common in the cooler, wetter parts of South Africa, and dependent on perennial rivers in the hot
    Lowveld.
  fieldNotes: >-
    Satiny, plain olive to dark brown, with a pink or yellowish underside. It has neither the house
    snake's head stripes nor the red-lipped snake's black temples. Seldom recorded in Kruger; the
    southern rivers on summer nights are the likeliest place.

- id: red-lipped-snake
  commonName: Red-lipped Snake
  scientificName: Crotaphopeltis hotamboeia
  afrikaansName: Rooilipslang
  otherNames: [Herald snake, Red-lipped herald]
  category: reptile
  family: Colubridae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [grey, green, brown, black, red]
  habitats: [water, riverine, camp, grassland, woodland]
  activity: night
  similarSpecies: [brown-water-snake, marbled-tree-snake]
  feeding: >-
    Feeds on toads and frogs, gripping them until venom from its rear fangs takes effect.
  behaviour: >-
    Puts on a fierce show when cornered, flattening its head like an adder, flaring its lips and
    striking. The bite is not dangerous to people.
  habitat: >-
    Damp places, from marshy ground to watered camp gardens.
  conservation: >-
    Numerous across much of Africa, and does well in suburbs where toads are plentiful.
  fieldNotes: >-
    Olive or grey with fine white flecks, and glossy black temples that the brown water snake lacks.
    In the Lowveld the upper lip is often whitish or dark instead of red. Most active on rainy
    summer nights, when frogs are moving.

- id: marbled-tree-snake
  commonName: Marbled Tree Snake
  scientificName: Dipsadoboa aulica
  otherNames: [Cross-barred tree snake]
  scientificSynonyms: [Chamaetortus aulicus]
  category: reptile
  family: Colubridae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [brown, tan, white, red, orange]
  habitats: [riverine, thicket, water, camp]
  activity: night
  similarSpecies: [red-lipped-snake, eastern-tiger-snake]
  feeding: >-
    Stalks geckos and reed frogs along branches and stems after dark.
  behaviour: >-
    Hides by day in hollow trees, under bark or in thatch. It draws back into open coils and strikes
    when bothered, but its venom is weak.
  habitat: >-
    Riverine forest, reeds and palm thickets.
  conservation: >-
    Restricted in South Africa to the eastern lowlands, where it relies on big riverside trees being
    left intact.
  fieldNotes: >-
    Slim and reddish brown, with a white-marbled head, cat-like eyes and fine pale crossbars that
    fade with age. The tiger snake has bold black blotches instead. Uncommon; try torchlight on
    trees inside camps along the Sabie in summer.

- id: eastern-tiger-snake
  commonName: Eastern Tiger Snake
  scientificName: Telescopus semiannulatus
  afrikaansName: Tierslang
  otherNames: [Common tiger snake]
  category: reptile
  family: Colubridae
  iucn: LC
  sizeClass: m
  colours: [orange, black, tan, pink, yellow, brown]
  habitats: [woodland, mopane, rocky, thicket, camp]
  activity: night
  similarSpecies: [marbled-tree-snake, shield-nose-snake]
  feeding: >-
    Climbs in search of geckos, sleeping lizards, nestlings and roosting bats.
  behaviour: >-
    Slow-moving and strictly nocturnal, spending the day behind bark or in rock cracks. It lunges
    readily when disturbed, though its mild venom has little effect on people.
  habitat: >-
    Bushveld with old trees and rocky outcrops.
  conservation: >-
    Widespread and secure, but its habit of lingering on warm tar leads to many road deaths.
  fieldNotes: >-
    Salmon-orange with a row of black saddles from neck to tail, a distinct head and large,
    slit-pupilled eyes. The venomous shield-nose snake is stubbier, with a black neck. Conspicuous
    in headlights on summer night drives in any part of the park.

- id: rhombic-egg-eater
  commonName: Rhombic Egg-eater
  scientificName: Dasypeltis scabra
  afrikaansName: Gewone eiervreter
  otherNames: [Common egg-eater, Egg-eating snake]
  category: reptile
  family: Colubridae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [brown, grey, tan, black]
  habitats: [woodland, grassland, mopane, thicket, rocky, camp]
  activity: night
  similarSpecies: [rhombic-night-adder, snouted-night-adder]
  feeding: >-
    Eats only birds' eggs, engulfing ones far wider than its head. Spines in the throat crack the
    shell, which is spat out as a neat pellet.
  behaviour: >-
    Almost toothless, it bluffs by rasping its rough scales together and striking with a gaping,
    black-lined mouth.
  habitat: >-
    Wherever birds nest, on the ground or in trees.
  conservation: >-
    Common, although its imitation of an adder often provokes people to kill it.
  fieldNotes: >-
    Slender and grey-brown with dark squarish blotches. The main V mark is on the neck, whereas the
    venomous night adders carry it on the head; keep your distance from both. Abroad on spring and
    summer nights, when birds are laying.

- id: cape-file-snake
  commonName: Cape File Snake
  scientificName: Limaformosa capensis
  afrikaansName: Kaapse vylslang
  otherNames: [Common file snake, Southern file snake]
  scientificSynonyms: [Mehelya capensis, Gonionotophis capensis]
  category: reptile
  family: Lamprophiidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [grey, brown, purple, white, pink]
  habitats: [woodland, riverine, thicket, mopane]
  activity: night
  similarSpecies: [black-file-snake]
  feeding: >-
    Overpowers other snakes, including cobras and night adders, and also eats toads and lizards.
  behaviour: >-
    Docile and non-venomous, defending itself only with a foul smell. It ranges widely at night and
    rests in termite mounds or hollow logs.
  habitat: >-
    Lowveld savanna and riverside woodland.
  conservation: >-
    Naturally sparse throughout its range, and feared in some communities as an omen when it enters
    a house.
  fieldNotes: >-
    Triangular in cross-section like a metalworker's file, with pinkish skin showing between ridged
    grey scales. A white stripe along the spine separates it from the much smaller black file snake.
    A lucky find on night drives after heavy summer rain.

- id: black-file-snake
  commonName: Black File Snake
  scientificName: Gracililima nyassae
  afrikaansName: Swartvylslang
  otherNames: [Nyasa file snake]
  scientificSynonyms: [Mehelya nyassae, Gonionotophis nyassae]
  category: reptile
  family: Lamprophiidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [black, brown, purple]
  habitats: [woodland, thicket, mopane, riverine]
  activity: night
  similarSpecies: [cape-file-snake, bibrons-stiletto-snake]
  feeding: >-
    Specialises in skinks and other small lizards, probably finding them asleep in their shelters.
  behaviour: >-
    Moves in nervous jerks when uncovered and does not try to bite. Most of its life is spent in
    holes and beneath litter.
  habitat: >-
    Savanna and thicket with rotting logs and termite workings.
  conservation: >-
    Recorded from South Africa to Somalia, but nowhere often; no particular threat is known.
  fieldNotes: >-
    A small blackish snake with a ridged back, a flat head and pink skin between rough scales. It
    lacks the Cape file snake's white stripe. Occasionally seen on wet summer nights, when it could
    be confused with the smooth, venomous stiletto snake.

- id: cape-wolf-snake
  commonName: Cape Wolf Snake
  scientificName: Lycophidion capense
  afrikaansName: Kaapse wolfslang
  otherNames: [Common wolf snake]
  category: reptile
  family: Lamprophiidae
  iucn: LC
  sizeClass: s
  colours: [black, brown, grey, white]
  habitats: [woodland, grassland, mopane, camp, rocky]
  activity: night
  similarSpecies: [variegated-wolf-snake, bibrons-stiletto-snake]
  feeding: >-
    Long, backward-curving teeth, the source of its name, grip slippery skinks while it constricts
    them.
  behaviour: >-
    Slow, inoffensive and without venom, it flattens its whole body when frightened.
  habitat: >-
    Grassy savanna, under stones, logs and debris or inside old termite mounds.
  conservation: >-
    Widespread and able to live in gardens, where cats are a hazard.
  fieldNotes: >-
    About 35 cm long and dark brown or black, often with each scale finely tipped in white, and with
    a flattened head. The venomous stiletto snake looks dangerously similar, so never touch one.
    Found across the park, occasionally on camp paths on mild, damp evenings.

- id: variegated-wolf-snake
  commonName: Variegated Wolf Snake
  scientificName: Lycophidion variegatum
  category: reptile
  family: Lamprophiidae
  iucn: LC
  sizeClass: s
  colours: [black, grey, white, brown]
  habitats: [rocky, woodland, mopane]
  activity: night
  similarSpecies: [cape-wolf-snake, bibrons-stiletto-snake]
  feeding: >-
    Eats small lizards, chiefly skinks, pulled from their night-time hiding places.
  behaviour: >-
    A secretive, non-venomous constrictor that lays only a few eggs. Very little else has been
    recorded about its habits.
  habitat: >-
    Stony bushveld and outcrops, beneath rocks and dead aloes or logs.
  conservation: >-
    Known from scattered localities in south-eastern Africa, and probably overlooked more than it is
    truly rare.
  fieldNotes: >-
    Small and dark, with irregular white mottling that looks like frost, heavier and patchier than
    the even speckling of a Cape wolf snake. Treat it with the caution due to a stiletto snake.
    Rocky country such as the Lebombo hills offers a slim chance on summer nights.

- id: common-purple-glossed-snake
  commonName: Common Purple-glossed Snake
  scientificName: Amblyodipsas polylepis
  scientificSynonyms: [Calamelaps polylepis]
  category: reptile
  family: Lamprophiidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [black, purple, brown, grey]
  habitats: [woodland, thicket, grassland, riverine, camp]
  activity: night
  similarSpecies: [bibrons-stiletto-snake, giant-legless-skink]
  feeding: >-
    Follows blind snakes, legless skinks and worm lizards through the soil, and can swallow prey
    nearly its own size.
  behaviour: >-
    A sluggish burrower that hides its head under its coils when exposed and waves its blunt tail as
    a decoy.
  habitat: >-
    Loose, humus-rich soil in moist savanna.
  conservation: >-
    Its underground life makes numbers hard to judge, but it has a large range and no known threats.
  fieldNotes: >-
    Stocky and black with a purple sheen, minute eyes and a rounded tail tip. Its venom is thought
    to be mild but is little studied, and it is so like the stiletto snake that neither should be
    handled. Seen above ground mainly at night, after soaking rain.

- id: black-headed-centipede-eater
  commonName: Black-headed Centipede-eater
  scientificName: Aparallactus capensis
  afrikaansName: Swartkop-honderdpootvreter
  otherNames: [Cape centipede-eater]
  category: reptile
  family: Lamprophiidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, tan, orange, red, black]
  habitats: [woodland, grassland, mopane, rocky, camp]
  activity: night
  similarSpecies: [red-lipped-snake, bibrons-stiletto-snake]
  feeding: >-
    Eats centipedes and virtually nothing else, chewing along the body until its venom works and
    then swallowing the prey head first.
  behaviour: >-
    Several may share one shelter. It thrashes when uncovered, but its fangs are too tiny to harm a
    person.
  habitat: >-
    Disused termite mounds and the soil beneath stones and logs.
  conservation: >-
    Common over eastern South Africa, losing ground only where ploughing destroys termite mounds.
  fieldNotes: >-
    Pencil-thin and about 25 cm long, tan or reddish with a black head and collar. A young
    red-lipped snake is greyer and broader-headed. Never pick one up, as the venomous stiletto snake
    can be mistaken for it. Occurs throughout, but usually shows itself only on nights after rain.

- id: east-african-shovel-snout
  commonName: East African Shovel-snout
  scientificName: Prosymna stuhlmanni
  scientificSynonyms: [Prosymna stuhlmannii, Prosymna ambigua stuhlmanni]
  category: reptile
  family: Lamprophiidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, black, grey, blue]
  habitats: [woodland, thicket, mopane, grassland, camp]
  activity: night
  similarSpecies: [bibrons-stiletto-snake, cape-wolf-snake]
  feeding: >-
    Feeds on reptile eggs, slitting the soft shells with blade-like rear teeth as it swallows them.
  behaviour: >-
    Pushes through loose topsoil with its wedge of a snout. It has no venom and makes little attempt
    to defend itself.
  habitat: >-
    Wooded savanna with sandy soil, leaf litter and decaying logs.
  conservation: >-
    Ranges along the eastern lowlands as far as Somalia and appears to be stable.
  fieldNotes: >-
    Under 30 cm long and dark metallic brown or blue-grey, often with paired white dots down the
    back and a pale, flattened snout. A young stiletto snake is similar enough to warrant caution.
    Rarely noticed except on humid summer nights.

- id: schlegels-beaked-blind-snake
  commonName: Schlegel's Beaked Blind Snake
  scientificName: Afrotyphlops schlegelii
  otherNames: [Giant blind snake, Schlegel's blind snake]
  scientificSynonyms: [Rhinotyphlops schlegelii, Megatyphlops schlegelii, Typhlops schlegelii]
  category: reptile
  family: Typhlopidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [yellow, brown, black, grey, blue, tan]
  habitats: [woodland, grassland, mopane]
  activity: night
  similarSpecies: [giant-legless-skink, common-purple-glossed-snake]
  feeding: >-
    Breaks into termite and ant nests to gorge on the brood, laying down fat for long fasts.
  behaviour: >-
    Tunnels with a horny beak, bracing itself on a spine at the tail tip. Tight, polished scales
    keep biting insects out.
  habitat: >-
    Deep savanna soils; the largest individuals live furthest down.
  conservation: >-
    Harmless and apparently secure, though rarely seen long enough to be counted.
  fieldNotes: >-
    A giant among blind snakes, often over 60 cm, equally blunt at both ends, with eyes reduced to
    dots. It may be plain or blotched yellow and black, and is blue-grey after shedding. The legless
    skink has eyelids. Downpours flush it onto roads.
