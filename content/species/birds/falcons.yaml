- id: amur-falcon
  commonName: Amur Falcon
  scientificName: Falco amurensis
  afrikaansName: Oostelike Rooipootvalk
  otherNames: [Eastern Red-footed Kestrel, Eastern Red-footed Falcon]
  category: bird
  family: Falconidae
  iucn: LC
  sizeClass: m
  colours: [grey, white, orange, red]
  habitats: [grassland, woodland]
  activity: day
  similarSpecies: [red-footed-falcon, eurasian-hobby, lesser-kestrel]
  feeding: >-
    Catches termites, grasshoppers and dragonflies, eating many of them from its feet while still
    flying.
  behaviour: >-
    Flocks travel from eastern Asia by way of India, crossing the Arabian Sea non-stop, and crowd
    into communal roosts at night.
  habitat: >-
    Open grassland and sparse savanna with dead trees.
  conservation: >-
    Mass trapping at roosts in north-east India ended after local villages chose to protect the
    birds.
  fieldNotes: >-
    Males are slate with a chestnut vent, red feet and white wing linings, which Red-footed Falcon
    lacks. Females are white below with dark blotches. Look over the eastern plains between December
    and March, especially after rain.

- id: red-footed-falcon
  commonName: Red-footed Falcon
  scientificName: Falco vespertinus
  afrikaansName: Westelike Rooipootvalk
  otherNames: [Western Red-footed Kestrel, Western Red-footed Falcon]
  category: bird
  family: Falconidae
  iucn: VU
  sizeClass: m
  colours: [grey, orange, red]
  habitats: [grassland]
  activity: day
  similarSpecies: [amur-falcon, lesser-kestrel]
  feeding: >-
    Hawks flying termites and locusts, or hovers before dropping on crickets in the grass.
  behaviour: >-
    Sociable all year, it nests in old rook colonies in eastern Europe and central Asia and winters
    mainly around the Kalahari.
  habitat: >-
    Dry, open savanna and grassy plains.
  conservation: >-
    Loss of grassland, insecticides and the destruction of rookeries have driven a rapid decline.
  fieldNotes: >-
    The male resembles an Amur Falcon but has entirely dark underwings. The female is easier, with
    an orange crown and underparts. Rare this far east, so search carefully through flocks of Amur
    Falcons in the second half of summer.

- id: lanner-falcon
  commonName: Lanner Falcon
  scientificName: Falco biarmicus
  afrikaansName: Edelvalk
  category: bird
  family: Falconidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [grey, brown, tan, white]
  habitats: [grassland, rocky]
  activity: day
  similarSpecies: [peregrine-falcon, eurasian-hobby]
  feeding: >-
    Chases down doves, sandgrouse and queleas, frequently attacking as they come to drink.
  behaviour: >-
    Pairs cooperate, one bird flushing quarry into the other's path. They lay on cliff ledges or in
    the old nests of crows and eagles.
  habitat: >-
    Open country, particularly within reach of cliffs.
  conservation: >-
    Has decreased in South Africa where grassland has been ploughed or planted with timber.
  fieldNotes: >-
    A large falcon with a rusty cap, thin moustache and plain pinkish-cream underparts. Peregrine
    has a black hood and barred belly. An uncommon resident; try waterholes on the northern plains
    in the morning and the cliffs near Pafuri.

- id: peregrine-falcon
  commonName: Peregrine Falcon
  scientificName: Falco peregrinus
  afrikaansName: Swerfvalk
  otherNames: [Peregrine]
  category: bird
  family: Falconidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [grey, black, white]
  habitats: [rocky, riverine, water]
  activity: day
  similarSpecies: [lanner-falcon, eurasian-hobby]
  feeding: >-
    Strikes pigeons, swifts and other birds in mid-air at the end of a dive faster than any other
    animal can move.
  behaviour: >-
    Watches from a high ledge or circles far overhead. Small African residents are joined in summer
    by larger northern migrants.
  habitat: >-
    Gorges and tall cliffs, with migrants also visiting open wetlands.
  conservation: >-
    Its worldwide recovery from pesticide poisoning is a celebrated success, but it was always
    scarce here.
  fieldNotes: >-
    Compact and deep-chested, with a blackish helmet and finely barred underparts; there is no
    rufous on the crown as in Lanner. Rarely seen but possible anywhere, and known to breed in the
    far north.

- id: eurasian-hobby
  commonName: Eurasian Hobby
  scientificName: Falco subbuteo
  afrikaansName: Europese Boomvalk
  otherNames: [European Hobby, Hobby Falcon]
  category: bird
  family: Falconidae
  iucn: LC
  sizeClass: m
  colours: [grey, black, white, orange]
  habitats: [woodland, riverine]
  activity: day
  similarSpecies: [amur-falcon, peregrine-falcon, sooty-falcon]
  feeding: >-
    Takes termites and dragonflies on the wing, and is quick enough to catch swallows and bats.
  behaviour: >-
    Rests in a tree through the heat and does most of its hunting around sunset, often along the
    edge of a storm.
  habitat: >-
    Open woodland and the airspace above rivers.
  conservation: >-
    Numerous across Eurasia, where it relies on old crow nests and a good supply of large insects.
  fieldNotes: >-
    Scythe-winged like a giant swift, with a black moustache, heavily streaked breast and rusty
    thighs. Yellow feet separate it from a female Amur Falcon. Watch from river bridges late on
    summer afternoons, between November and March.

- id: sooty-falcon
  commonName: Sooty Falcon
  scientificName: Falco concolor
  afrikaansName: Roetvalk
  category: bird
  family: Falconidae
  iucn: VU
  sizeClass: m
  colours: [grey, black]
  habitats: [woodland, riverine]
  activity: day
  similarSpecies: [eurasian-hobby, dickinsons-kestrel, amur-falcon]
  feeding: >-
    Hunts large flying insects here, but feeds its chicks on small birds migrating across the
    desert.
  behaviour: >-
    Breeds late in the northern summer in the Middle East and North Africa. Most then winter in
    Madagascar, with a few on the mainland coast.
  habitat: >-
    Moist savanna with tall trees, generally near water.
  conservation: >-
    The small population is shrinking, partly through disturbance of its nesting islands.
  fieldNotes: >-
    Uniformly grey, with yellow feet and long wings that reach the tail tip or beyond. Dickinson's
    Kestrel has a pale head and rump. A very rare summer visitor, most likely to be noticed flying
    at dusk.

- id: dickinsons-kestrel
  commonName: Dickinson's Kestrel
  scientificName: Falco dickinsoni
  afrikaansName: Dickinsongrysvalk
  category: bird
  family: Falconidae
  iucn: LC
  sizeClass: m
  colours: [grey, black, white]
  habitats: [mopane, woodland]
  activity: day
  similarSpecies: [sooty-falcon, amur-falcon]
  feeding: >-
    Pounces from a bare perch on grasshoppers, lizards and frogs, and catches small birds fleeing
    from grass fires.
  behaviour: >-
    Hovers much less than other kestrels. It nests in the hollow top of a dead palm or a hole in a
    baobab.
  habitat: >-
    Open, low-lying woodland with lala palms, baobabs or dead leadwoods.
  conservation: >-
    Northern Kruger is its only regular foothold in South Africa, at the southern limit of its
    range.
  fieldNotes: >-
    A thickset dark grey falcon with a contrasting pale head and rump and a barred tail, unlike the
    plain Sooty Falcon. Scarce; scan dead trees between Shingwedzi, Punda Maria and Pafuri,
    particularly in winter.

- id: lesser-kestrel
  commonName: Lesser Kestrel
  scientificName: Falco naumanni
  afrikaansName: Kleinrooivalk
  category: bird
  family: Falconidae
  iucn: LC
  sizeClass: m
  colours: [brown, orange, grey, tan]
  habitats: [grassland]
  activity: day
  similarSpecies: [rock-kestrel, amur-falcon]
  feeding: >-
    Eats grasshoppers, crickets, sun spiders and termites, taken after a brief hover or in flight.
  behaviour: >-
    Forages in loose flocks that drift across the veld, often mixed with Amur Falcons, after
    migrating from southern Europe and Asia.
  habitat: >-
    Short, open grassland with few trees.
  conservation: >-
    Declined sharply last century as farming intensified, but numbers have since levelled out.
  fieldNotes: >-
    The male has an unspotted chestnut back, with a grey head and wing panel; Rock Kestrel is
    spotted above. Females are streaky brown with pale claws. An irregular visitor to the central
    and eastern plains from November to March.

- id: rock-kestrel
  commonName: Rock Kestrel
  scientificName: Falco rupicolus
  afrikaansName: Kransvalk
  otherNames: [Common Kestrel]
  scientificSynonyms: [Falco tinnunculus rupicolus, Falco tinnunculus]
  category: bird
  family: Falconidae
  iucn: LC
  sizeClass: m
  colours: [brown, orange, grey]
  habitats: [rocky, grassland]
  activity: day
  similarSpecies: [lesser-kestrel]
  feeding: >-
    Drops on lizards, mice and large insects, holding its head perfectly still as it hovers over
    them.
  behaviour: >-
    Lives alone or in pairs and defends its nesting ledge with shrill chattering, even against
    eagles.
  habitat: >-
    Rocky hills and cliffs next to open ground.
  conservation: >-
    Common in most of South Africa, and assessed globally as part of the Common Kestrel.
  fieldNotes: >-
    Rich chestnut with a grey head and black spots on the back, which the sociable male Lesser
    Kestrel lacks. Scarce in the Lowveld; the Lebombo ridges and the hills near Berg-en-Dal are
    worth a look in any month.
