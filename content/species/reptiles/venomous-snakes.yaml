- id: black-mamba
  commonName: Black Mamba
  scientificName: Dendroaspis polylepis
  afrikaansName: Swartmamba
  category: reptile
  family: Elapidae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [grey, brown, green, black]
  habitats: [woodland, thicket, rocky, riverine, mopane, grassland, camp]
  activity: day
  similarSpecies: [olive-grass-snake, snouted-cobra, boomslang]
  warning: >-
    Extremely venomous: a bite causes rapid paralysis and can stop breathing in under an hour. Keep
    well away, close your windows and never block its escape. Get emergency medical help at once
    after any bite, without waiting for symptoms. Keep anyone bitten calm and still. Never cut or
    suck the wound or use a tourniquet.
  feeding: >-
    Actively hunts squirrels, rats, dassies and birds, striking quickly and waiting for the venom to
    work.
  behaviour: >-
    Uses the same lair and basking spot for years. It flees if it can, but when cornered it rears,
    gapes and may bite repeatedly.
  habitat: >-
    Bushveld with termite mounds, hollow trees and koppies; it climbs well.
  conservation: >-
    Killed on sight in most places, yet still widespread in the savannas of eastern and southern
    Africa.
  fieldNotes: >-
    Gunmetal grey or olive-brown, commonly over two metres, with a narrow, coffin-shaped head; only
    the mouth lining is black. The olive grass snake is shorter, with speckled lips. Usually seen
    crossing a road, head raised, on warm mornings throughout the park.

- id: mozambique-spitting-cobra
  commonName: Mozambique Spitting Cobra
  scientificName: Naja mossambica
  afrikaansName: Mosambiekse spoegkobra
  otherNames: [Mfezi, M'fezi]
  category: reptile
  family: Elapidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [brown, grey, pink, black, tan]
  habitats: [woodland, riverine, rocky, camp, grassland, mopane, water, thicket]
  activity: both
  similarSpecies: [snouted-cobra, black-mamba]
  warning: >-
    Highly venomous, and spits at the eyes from up to 3 m. Bites destroy tissue and venom in the
    eyes can blind. Keep well away. Rinse affected eyes immediately with plenty of clean water, and
    get emergency medical help at once for a bite or for venom in the eyes. Keep anyone bitten calm
    and still. Never cut or suck the wound or use a tourniquet.
  feeding: >-
    Toads are a favourite, along with rodents, lizards, eggs and other snakes.
  behaviour: >-
    Forages mainly at night and may enter tents or rooms while searching for prey. It can spray
    venom without rearing or spreading a hood.
  habitat: >-
    Most savanna, especially near water, sheltering in termite mounds, logs and rock cracks.
  conservation: >-
    Thrives around settlements, and causes many of the Lowveld's serious snakebites.
  fieldNotes: >-
    Olive-brown or grey with dark-edged scales and a salmon-pink throat crossed by irregular black
    bars. At a little over a metre it is slighter than the snouted cobra. Common throughout,
    including in camps on summer nights, so keep doors shut and tents zipped.

- id: snouted-cobra
  commonName: Snouted Cobra
  scientificName: Naja annulifera
  afrikaansName: Wipneuskobra
  otherNames: [Egyptian cobra, Banded cobra]
  scientificSynonyms: [Naja haje annulifera]
  category: reptile
  family: Elapidae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [brown, yellow, black, grey, tan]
  habitats: [woodland, grassland, mopane, thicket, rocky, camp]
  activity: both
  similarSpecies: [mozambique-spitting-cobra, black-mamba, shield-nose-snake]
  warning: >-
    Highly venomous: a bite causes painful swelling and can fatally paralyse breathing. Stay well
    back, even if the snake looks dead, and get emergency medical help at once if anyone is bitten.
    Keep anyone bitten calm and still. Never cut or suck the wound or use a tourniquet.
  feeding: >-
    Eats rodents, toads, birds' eggs and snakes, including full-grown puff adders.
  behaviour: >-
    Hunts from dusk and suns itself by its hole in the morning. Under threat it rears with a broad
    hood, and occasionally shams death, but it does not spit.
  habitat: >-
    Bushveld, where it may occupy one termite mound for years.
  conservation: >-
    Still common, though its raids on hen houses get it killed outside reserves.
  fieldNotes: >-
    Heavy-bodied and often nearly two metres long, yellowish brown to almost black, with a yellow
    belly and dark throat band. Some have broad cream and black bands. The spitting cobra is smaller
    and pink-throated. Scan sunny termite mounds early on summer days.

- id: shield-nose-snake
  commonName: Shield-nose Snake
  scientificName: Aspidelaps scutatus
  afrikaansName: Skildneusslang
  otherNames: [Shield cobra, Shield-nosed snake]
  scientificSynonyms: [Aspidelaps scutatus intermedius]
  category: reptile
  family: Elapidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [orange, tan, brown, black, white, grey]
  habitats: [woodland, mopane, grassland]
  activity: night
  similarSpecies: [snouted-cobra, eastern-tiger-snake]
  warning: >-
    Venomous: a bite causes swelling and can, rarely, stop breathing. At least one death has been
    reported, and there is no antivenom. Do not approach or touch it, however lifeless it seems. Get
    emergency medical help at once after a bite. Keep anyone bitten calm and still. Never cut or
    suck the wound or use a tourniquet.
  feeding: >-
    Catches frogs, lizards and small rodents at night, rooting some of them out of loose soil.
  behaviour: >-
    Uses its snout as a bulldozer. When confronted it lifts a narrow hood, hisses explosively and
    lunges, or else plays dead.
  habitat: >-
    Sandy and stony bushveld and mopane, hiding in rodent burrows by day.
  conservation: >-
    Not threatened, though the Lowveld form has a small range, much of it inside Kruger and
    neighbouring reserves.
  fieldNotes: >-
    Short and thick, buff or orange with brown blotches, a largely black head and neck and a white
    throat patch. One oversized scale caps the nose, unlike any young cobra's. Sometimes crosses
    roads in the central park after summer rain.

- id: boulengers-garter-snake
  commonName: Boulenger's Garter Snake
  scientificName: Elapsoidea boulengeri
  otherNames: [Zambezi garter snake]
  scientificSynonyms: [Elapsoidea semiannulata boulengeri]
  category: reptile
  family: Elapidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [black, brown, white, grey, yellow]
  habitats: [woodland, grassland, mopane, riverine]
  activity: night
  similarSpecies: [bibrons-stiletto-snake, common-purple-glossed-snake]
  warning: >-
    Venomous, and its venom is little studied. Bites can cause pain, swelling and vomiting, and
    antivenom does not work against them. Leave it alone, and get medical help at once if bitten.
    Keep anyone bitten calm and still. Never cut or suck the wound or use a tourniquet.
  feeding: >-
    Preys on other small snakes, as well as skinks, geckos and frogs.
  behaviour: >-
    A slow, retiring relative of the cobras that spreads no hood and spends the day underground or
    beneath logs. It is unrelated to the harmless American garter snakes.
  habitat: >-
    Moist savanna and river flats with loose soil.
  conservation: >-
    Widely distributed northwards to Tanzania, but so rarely found that little is known about its
    numbers.
  fieldNotes: >-
    Juveniles are black with narrow white or yellowish bands and a pale head. The bands fade with
    age, leaving a glossy dark snake easily confused with the stiletto snake. An unusual find, most
    likely on a road on a warm, wet night.

- id: puff-adder
  commonName: Puff Adder
  scientificName: Bitis arietans
  afrikaansName: Pofadder
  otherNames: [Puffadder]
  category: reptile
  family: Viperidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [brown, yellow, tan, black, grey]
  habitats: [grassland, woodland, mopane, rocky, thicket, camp, riverine]
  activity: both
  similarSpecies: [rhombic-night-adder, snouted-night-adder, southern-african-python]
  warning: >-
    Highly venomous: bites cause severe swelling and tissue damage and can kill. It lies still and
    is easily trodden on, so wear closed shoes and use a torch at night. Keep well clear, and get
    emergency medical help at once for any bite. Keep anyone bitten calm and still. Never cut or
    suck the wound or use a tourniquet.
  feeding: >-
    Ambushes rodents, birds and toads, sometimes luring the toads closer by waving its tongue like a
    worm.
  behaviour: >-
    Lies still for days, so nearly scentless that dogs and mongooses can miss it. It may hiss
    deeply, but often gives no warning, and strikes with astonishing speed.
  habitat: >-
    Almost everywhere, in grass or leaf litter beside animal paths.
  conservation: >-
    Among Africa's most widespread snakes, but its slow road crossings are often fatal.
  fieldNotes: >-
    Very fat and usually under a metre, with a broad triangular head and pale-edged dark chevrons
    down the back. A young python is longer and glossy. Often crawls straight across tar roads at
    dusk, particularly in autumn when males search for mates.

- id: rhombic-night-adder
  commonName: Rhombic Night Adder
  scientificName: Causus rhombeatus
  afrikaansName: Gewone nagadder
  otherNames: [Common night adder]
  category: reptile
  family: Viperidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [brown, grey, tan, black, pink]
  habitats: [riverine, grassland, water, woodland, camp]
  activity: both
  similarSpecies: [snouted-night-adder, rhombic-egg-eater, puff-adder]
  warning: >-
    Venomous: a bite causes intense pain and swelling and can be serious, especially in children.
    Keep your distance and get medical help at once if someone is bitten. Keep anyone bitten calm
    and still. Never cut or suck the wound or use a tourniquet.
  feeding: >-
    Lives almost entirely on toads and frogs, which it tracks by smell.
  behaviour: >-
    Despite the name it is often about by day. Normally placid, it puffs itself up, hisses and
    flattens its neck when provoked. Unlike most adders it lays eggs.
  habitat: >-
    Damp grass and undergrowth near streams.
  conservation: >-
    Common in the wetter east of South Africa, including gardens; most of Kruger is too dry for it.
  fieldNotes: >-
    Grey or pinkish brown with dark diamonds along the back, a rounded snout and one bold V on top
    of the head. The egg-eater's main V lies on its neck. Scarce here, and likeliest in the moist
    south-west during summer.

- id: snouted-night-adder
  commonName: Snouted Night Adder
  scientificName: Causus defilippii
  afrikaansName: Wipneusnagadder
  category: reptile
  family: Viperidae
  iucn: LC
  sizeClass: s
  colours: [brown, pink, grey, tan, black]
  habitats: [woodland, rocky, riverine, grassland, camp]
  activity: both
  similarSpecies: [rhombic-night-adder, rhombic-egg-eater, puff-adder]
  warning: >-
    Venomous: its bite brings sharp pain and rapid swelling. Do not go near it, and get medical help
    at once after any bite. Keep anyone bitten calm and still. Never cut or suck the wound or use a
    tourniquet.
  feeding: >-
    Hunts small toads, rain frogs and other amphibians on the ground.
  behaviour: >-
    Moves slowly and hides under logs or stones, coming out at dusk and on overcast days. If
    disturbed it coils, inflates its body and hisses loudly for its size.
  habitat: >-
    Lowveld bush, especially moist spots and the foot of rocky outcrops.
  conservation: >-
    Ranges up the eastern side of Africa to Tanzania, with no sign of decline.
  fieldNotes: >-
    Seldom longer than 40 cm, pinkish brown with dark blotches down the spine and a V on the head.
    Its upturned snout separates it from the rhombic night adder and the egg-eater. Look on paths
    and roads in the south after summer rain.

- id: boomslang
  commonName: Boomslang
  scientificName: Dispholidus typus
  afrikaansName: Boomslang
  otherNames: [Tree snake]
  scientificSynonyms: [Dispholidus typus viridis]
  category: reptile
  family: Colubridae
  iucn: LC
  sizeClass: l
  colours: [green, brown, grey, black, yellow]
  habitats: [woodland, riverine, thicket, camp, mopane]
  activity: day
  similarSpecies: [spotted-bush-snake, southern-twig-snake, south-eastern-green-snake, black-mamba]
  warning: >-
    Extremely venomous: a bite stops blood clotting, and life-threatening bleeding may not show for
    many hours. Never approach or handle it. Get emergency medical help at once, even for a scratch
    and even if the person feels well. Keep anyone bitten calm and still. Never cut or suck the
    wound or use a tourniquet.
  feeding: >-
    Searches the canopy for chameleons, tree agamas, nestlings and eggs, and can spot prey that is
    keeping perfectly still.
  behaviour: >-
    Shy, slipping away through the branches when noticed. If cornered it inflates its neck before
    striking.
  habitat: >-
    Trees and tall shrubs in any kind of woodland.
  conservation: >-
    Widespread south of the Sahara and unthreatened. Nearly all bites happen when people try to
    catch or kill one.
  fieldNotes: >-
    Recognised by enormous eyes in a short, egg-shaped head. Males are usually green, females
    olive-brown, and juveniles grey with emerald eyes. The spotted bush snake is thinner, with
    smooth scales and black speckles. Follow the noise of mobbing birds, especially at weaver
    colonies in summer.

- id: southern-twig-snake
  commonName: Southern Twig Snake
  scientificName: Thelotornis capensis
  afrikaansName: Voëlslang
  otherNames: [Vine snake, Bird snake, Savanna vine snake]
  category: reptile
  family: Colubridae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [grey, brown, green, tan]
  habitats: [woodland, thicket, riverine, mopane, camp]
  activity: day
  similarSpecies: [boomslang, mopane-snake]
  warning: >-
    Highly venomous: bites are rare, but cause delayed, uncontrolled bleeding that can be fatal, and
    no antivenom exists. Keep away and never touch it. Get emergency medical help at once, even if
    there are no symptoms. Keep anyone bitten calm and still. Never cut or suck the wound or use a
    tourniquet.
  feeding: >-
    Watches from a low branch for lizards, frogs, small birds and other snakes, and often swallows
    them while hanging head down.
  behaviour: >-
    Holds the front of its body out stiffly for hours, like a dead stick. When angered it puffs out
    its throat to reveal dark markings.
  habitat: >-
    Shrubs and low trees in bushveld.
  conservation: >-
    Common but overlooked, and affected mainly by bush clearing.
  fieldNotes: >-
    Extremely thin and bark-grey, with a long, pointed, green-topped head, keyhole-shaped pupils and
    a red, black-tipped tongue. A young boomslang has a blunt head and huge round eyes. Present
    throughout at about eye level, but most often noticed when it crosses a road.

- id: bibrons-stiletto-snake
  commonName: Bibron's Stiletto Snake
  scientificName: Atractaspis bibronii
  afrikaansName: Suidelike sypikslang
  otherNames: [Southern stiletto snake, Burrowing asp, Side-stabbing snake, Mole viper]
  category: reptile
  family: Atractaspididae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [black, brown, purple, grey]
  habitats: [woodland, grassland, mopane, camp]
  activity: night
  similarSpecies: [common-purple-glossed-snake, cape-wolf-snake, black-file-snake]
  warning: >-
    Venomous: bites cause severe pain, swelling and tissue loss, and there is no antivenom. It can
    stab sideways and cannot be held safely in any way, so never pick up a small dark snake. If
    bitten, get medical help at once. Keep anyone bitten calm and still. Never cut or suck the wound
    or use a tourniquet.
  feeding: >-
    Hunts burrowing reptiles, frogs and nestling rodents in their tunnels, stabbing them with one
    fang swung sideways from a closed mouth.
  behaviour: >-
    Lives underground. On the surface it moves jerkily and, when threatened, arches its neck with
    the snout pressed to the soil.
  habitat: >-
    Savanna soils, old termite mounds and the ground beneath logs.
  conservation: >-
    Not at risk; it bites many people each summer because it looks harmless.
  fieldNotes: >-
    Slim, glossy and purplish black, often white below, with tiny eyes, no obvious neck and a
    stubby, spine-tipped tail. Wolf and purple-glossed snakes are too similar to separate safely.
    Surfaces throughout the park, camps included, on warm nights after rain.
