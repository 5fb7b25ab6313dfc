- id: foam-nest-frog
  commonName: Foam Nest Frog
  scientificName: Chiromantis xerampelina
  afrikaansName: Skuimnespadda
  otherNames: [Grey tree frog, Southern foam-nest frog, Grey foam-nest tree frog]
  category: frog
  family: Rhacophoridae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [grey, white, tan, brown]
  habitats: [water, woodland, camp, mopane, riverine, thicket]
  activity: both
  similarSpecies: [brown-backed-tree-frog]
  feeding: >-
    Catches moths, crickets and beetles among branches and around lamps at night.
  behaviour: >-
    A female and several males whip a secretion into froth with their hind legs. Tadpoles hatch
    inside and drop into the water below some days later.
  habitat: >-
    Trees near seasonal pans, and often inside buildings.
  conservation: >-
    Common, and better able to endure drought than most frogs because it loses very little water.
  fieldNotes: >-
    Bark-grey with bony hips and large toe discs, turning chalky white in the heat. Its pupils are
    horizontal, unlike the brown-backed tree frog's. Look for meringue-like nests above pans after
    summer rain, and for the frog itself on bungalow rafters.

- id: brown-backed-tree-frog
  commonName: Brown-backed Tree Frog
  scientificName: Leptopelis mossambicus
  afrikaansName: Bruinrugboompadda
  otherNames: [Mozambique tree frog]
  category: frog
  family: Arthroleptidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [brown, tan, green]
  habitats: [woodland, riverine, water, thicket, grassland, camp]
  activity: night
  similarSpecies: [foam-nest-frog]
  feeding: >-
    Clambers deliberately through foliage after crickets, moths and other insects.
  behaviour: >-
    Spends the dry months buried in the soil. In the rains males climb into shrubs to give a loud
    two-part quack, usually close to open water.
  habitat: >-
    Moist, wooded savanna around pans and streams.
  conservation: >-
    Limited to the south-eastern African lowlands, where sugar cane has replaced part of its
    habitat.
  fieldNotes: >-
    Plump and tan, with a dark horseshoe on the back and big eyes with vertical pupils; youngsters
    are green. The foam nest frog is greyer and more angular. Listen in southern and central camps
    on wet nights from November to January.

- id: painted-reed-frog
  commonName: Painted Reed Frog
  scientificName: Hyperolius marmoratus
  afrikaansName: Skilderbontrietpadda
  otherNames: [Marbled reed frog]
  scientificSynonyms: [Hyperolius marmoratus taeniatus]
  category: frog
  family: Hyperoliidae
  iucn: LC
  sizeClass: xs
  colours: [black, white, yellow, pink, tan, red, brown, orange]
  habitats: [water, riverine, camp]
  activity: both
  similarSpecies: [bubbling-kassina, banded-rubber-frog]
  feeding: >-
    Leaps at mosquitoes, midges and other small flying insects from a perch on a stem.
  behaviour: >-
    Males gather at dusk to give short, piercing whistles that merge into a ringing chorus. By day
    it sits tucked up in full sun, bleached almost white.
  habitat: >-
    Reeds and sedges around dams, pans and rivers.
  conservation: >-
    Abundant, and has spread to the Western Cape, probably with nursery plants.
  fieldNotes: >-
    About 3 cm long, and in the Lowveld usually striped black, white and yellow with pink-red feet;
    some males are plain brown. Toe discs separate it from the kassina. Check the reeds beside hides
    such as Lake Panic between October and February.

- id: bubbling-kassina
  commonName: Bubbling Kassina
  scientificName: Kassina senegalensis
  afrikaansName: Borrelvleipadda
  otherNames: [Senegal running frog, Running frog]
  category: frog
  family: Hyperoliidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [tan, yellow, brown, grey, black]
  habitats: [water, grassland, woodland, mopane, camp]
  activity: night
  similarSpecies: [painted-reed-frog]
  feeding: >-
    Takes termites, ants, small flies and spiders from among grass stems.
  behaviour: >-
    Walks or runs instead of hopping. Each male gives one liquid, rising note, and neighbours answer
    so quickly that the chorus sounds like bursting bubbles.
  habitat: >-
    Grassy edges of vleis and pans, retreating into burrows in winter.
  conservation: >-
    One of the most widespread frogs in Africa, and quick to use artificial ponds.
  fieldNotes: >-
    Smooth and beige or yellowish olive, with a bold dark stripe down the spine and broken stripes
    alongside. It lacks the reed frog's sticky discs. Heard throughout the park from late afternoon
    in summer, but very hard to trace to its tuft.

- id: banded-rubber-frog
  commonName: Banded Rubber Frog
  scientificName: Phrynomantis bifasciatus
  afrikaansName: Gebande rubberpadda
  otherNames: [Red-banded rubber frog]
  scientificSynonyms: [Phrynomerus bifasciatus]
  category: frog
  family: Microhylidae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [black, red, orange, pink]
  habitats: [water, woodland, mopane, grassland, camp]
  activity: night
  similarSpecies: [painted-reed-frog]
  warning: >-
    Poisonous skin. The secretion can cause painful swelling, nausea and breathing difficulty,
    especially through cuts, the eyes or the mouth. Do not touch it. Wash with water after any
    contact, and get medical help at once if it is swallowed or symptoms appear.
  feeding: >-
    Settles beside trails of ants or termites and flicks them up one after another.
  behaviour: >-
    Walks and climbs but rarely jumps, and can turn its head a little, which few frogs can.
    Threatened, it stands tall, inflates and oozes a sticky poison.
  habitat: >-
    Hot bushveld, sheltering in logs and termite mounds and breeding in shallow rain pools.
  conservation: >-
    Collected for the pet trade in East Africa, without evident effect on its numbers.
  fieldNotes: >-
    Shiny black with two red or pink stripes and a matching rump patch; no other frog here is
    similar in colour and size. Its long, telephone-like trill carries from flooded pans after
    summer storms.

- id: bushveld-rain-frog
  commonName: Bushveld Rain Frog
  scientificName: Breviceps adspersus
  afrikaansName: Bosveldreënpadda
  otherNames: [Common rain frog, Blaasop]
  category: frog
  family: Brevicipitidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [brown, tan, orange, yellow, black]
  habitats: [woodland, grassland, mopane, camp]
  activity: night
  similarSpecies: [mottled-shovel-nosed-frog]
  feeding: >-
    Gorges on winged termites when they swarm, and eats ants at other times.
  behaviour: >-
    Digs in backwards and puffs up when alarmed. The little male glues himself to the female to
    mate, and their eggs develop into froglets underground.
  habitat: >-
    Sandy, well-drained woodland; it needs no open water and cannot swim properly.
  conservation: >-
    Common, though many are crushed on roads on the few nights when they all emerge.
  fieldNotes: >-
    A walking ball with stubby legs, a flat, glum face and a dark stripe below the eye. The
    shovel-nosed frog has a pointed snout. Listen for short, blurred whistles from the ground during
    the first soaking rains, even on drizzly days.

- id: mottled-shovel-nosed-frog
  commonName: Mottled Shovel-nosed Frog
  scientificName: Hemisus marmoratus
  afrikaansName: Marmergraafneuspadda
  otherNames: [Marbled snout-burrower, Pig-nosed frog]
  category: frog
  family: Hemisotidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, yellow, grey, green, tan]
  habitats: [water, riverine, woodland, grassland, camp]
  activity: night
  similarSpecies: [bushveld-rain-frog]
  feeding: >-
    Eats ants and termites, both in the soil and on the surface after showers.
  behaviour: >-
    Burrows head first, unlike most digging frogs. The mother sits with her eggs in an underground
    chamber and helps the tadpoles to reach water when it rains.
  habitat: >-
    Muddy banks of pans and slow backwaters.
  conservation: >-
    Seldom seen but widespread through African savannas, needing only pools that flood each season.
  fieldNotes: >-
    Small and bloated, marbled brown and yellow, with tiny eyes and a hard, sharp snout quite unlike
    a rain frog's blunt face. Its continuous, cricket-like buzz comes from wet mud at the water's
    edge on early summer nights.

- id: edible-bullfrog
  commonName: Edible Bullfrog
  scientificName: Pyxicephalus edulis
  afrikaansName: Kleinbrulpadda
  otherNames: [African bullfrog, Lesser bullfrog]
  scientificSynonyms: [Pyxicephalus adspersus edulis]
  category: frog
  family: Pyxicephalidae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [green, brown, yellow, tan]
  habitats: [water, grassland, mopane, woodland]
  activity: both
  similarSpecies: [guttural-toad, common-river-frog]
  feeding: >-
    Lunges at large insects and other frogs, holding them with tooth-like spikes on its lower jaw.
  behaviour: >-
    Passes most of the year underground in a cocoon of shed skin. Breeding is packed into a night or
    two after a downpour, when males yap from the shallows.
  habitat: >-
    Flat savanna with temporary, grassy pans.
  conservation: >-
    Harvested for food in several countries, but more secure than the giant bullfrog of the
    Highveld.
  fieldNotes: >-
    Broad and olive-green or brown, with a huge mouth, ridged skin and usually a white spot on the
    eardrum. Toads are warty, with glands behind the eyes. Found on roads and in puddles after heavy
    summer storms.

- id: common-river-frog
  commonName: Common River Frog
  scientificName: Amietia delalandii
  afrikaansName: Gewone rivierpadda
  otherNames: [Delalande's river frog, Angola river frog]
  scientificSynonyms: [Amietia quecketti, Amietia angolensis, Afrana angolensis, Rana angolensis]
  category: frog
  family: Pyxicephalidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [green, brown, tan, yellow]
  habitats: [water, riverine, camp]
  activity: both
  similarSpecies: [anchietas-ridged-frog, tropical-platanna]
  feeding: >-
    Snaps up flies, beetles and other insects that come to the waterside.
  behaviour: >-
    Sits on the bank by day and night, diving in with a plop and hiding in the silt when approached.
    The call is a rattle of clicks followed by a croak.
  habitat: >-
    Permanent streams, rivers and ponds with plant cover.
  conservation: >-
    Still plentiful, although its slow-growing tadpoles need water that lasts for many months.
  fieldNotes: >-
    Streamlined and long-legged, green or brown with dark spots and often a pale line down the
    spine. Anchieta's ridged frog has an unspotted back. Present all year along the perennial
    rivers, mainly in the south.

- id: anchietas-ridged-frog
  commonName: Anchieta's Ridged Frog
  scientificName: Ptychadena anchietae
  afrikaansName: Rooiruggraspadda
  otherNames: [Plain grass frog, Red-backed grass frog]
  category: frog
  family: Ptychadenidae
  iucn: LC
  sizeClass: s
  otherSizeClass: m
  colours: [brown, red, orange, tan, grey]
  habitats: [water, riverine, grassland, woodland, mopane, camp]
  activity: both
  similarSpecies: [common-river-frog, red-toad]
  feeding: >-
    Hunts grasshoppers, beetles and spiders on damp ground near pools.
  behaviour: >-
    Escapes with enormous leaps, often away from the water and into the grass. Males give a rapid,
    high trill from bare mud at the edge.
  habitat: >-
    River sandbanks, pans and puddles in savanna.
  conservation: >-
    Among the Lowveld's commonest frogs, breeding even in flooded wheel ruts.
  fieldNotes: >-
    Sharp-nosed and plain brick-red or grey-brown, with fine ridges along the back and a pale
    triangle on top of the snout. The river frog is larger and spotted. Likely to spring from
    underfoot on wet camp lawns, and heard throughout the park on summer nights.

- id: guttural-toad
  commonName: Guttural Toad
  scientificName: Sclerophrys gutturalis
  afrikaansName: Gorrelskurwepadda
  otherNames: [African common toad]
  scientificSynonyms: [Bufo gutturalis, Amietophrynus gutturalis]
  category: frog
  family: Bufonidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [brown, tan, grey, yellow]
  habitats: [camp, water, grassland, woodland, riverine]
  activity: night
  similarSpecies: [olive-toad, red-toad]
  warning: >-
    Glands behind the eyes release a poison that is harmful if swallowed or rubbed into the eyes. Do
    not handle it, and get medical help at once if a child puts one in their mouth.
  feeding: >-
    Swallows almost any beetle, moth, termite or snail that it can fit into its mouth.
  behaviour: >-
    Males make a deep, vibrating snore, alternating with their neighbours. Females lay many
    thousands of eggs in paired strings of jelly.
  habitat: >-
    Gardens and grassy savanna near lasting pools.
  conservation: >-
    So adaptable that it has become invasive in Cape Town and Mauritius.
  fieldNotes: >-
    Warty and brown with paired dark blotches and red flecks on the thighs. Patches on the snout and
    behind the eyes leave a pale cross on the head, which the olive toad lacks. Sits under lights in
    southern camps from spring onwards.

- id: olive-toad
  commonName: Olive Toad
  scientificName: Sclerophrys garmani
  afrikaansName: Olyfskurwepadda
  otherNames: [Eastern olive toad, Garman's toad]
  scientificSynonyms: [Bufo garmani, Amietophrynus garmani]
  category: frog
  family: Bufonidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [brown, tan, green, red, yellow, grey]
  habitats: [camp, water, woodland, mopane, grassland, riverine]
  activity: night
  similarSpecies: [guttural-toad, red-toad]
  warning: >-
    Its skin glands produce a toxin that irritates the eyes and can affect the heart if swallowed.
    Leave it untouched, and seek medical help at once if any gets into the mouth or eyes.
  feeding: >-
    Feeds heavily on termites, ants and beetles, caught with a flip of the tongue.
  behaviour: >-
    Hides under logs or in termite mounds during the day. After rain, males bray loudly from the
    edges of pans and pools.
  habitat: >-
    Hot, low-lying bushveld around pans, dams and vleis.
  conservation: >-
    Numerous and unthreatened, breeding in dams and garden ponds as well as natural pools.
  fieldNotes: >-
    Olive or tan, with paired, dark-edged, often reddish brown patches on the back. The top of the
    snout is unmarked, so there is no pale cross as on a guttural toad. The usual toad on camp paths
    in much of Kruger on summer evenings.

- id: red-toad
  commonName: Red Toad
  scientificName: Schismaderma carens
  afrikaansName: Rooiskurwepadda
  otherNames: [African red toad]
  scientificSynonyms: [Bufo carens]
  category: frog
  family: Bufonidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [red, brown, pink, orange, tan]
  habitats: [woodland, camp, rocky, water, grassland]
  activity: both
  similarSpecies: [olive-toad, guttural-toad]
  warning: >-
    Although it has no swollen neck glands, its body and eggs contain heart poisons. Do not handle
    it, and get medical help at once if a child puts one in their mouth.
  feeding: >-
    Wanders far from water at night, picking up ants, beetles and moths.
  behaviour: >-
    Males give a low, booming call while floating, and after heavy rain they call and mate in
    daylight. The tadpoles swarm in dense balls and have a horseshoe-shaped flap on the head that
    helps them to breathe.
  habitat: >-
    Wooded and rocky savanna, breeding in fairly deep, still pools.
  conservation: >-
    Widespread and comfortable around people, often wintering in outbuildings.
  fieldNotes: >-
    Brick-red above with two small dark spots on the lower back and a dark-edged ridge along each
    side. It is smoother than other toads and has no swollen neck glands. Turns up in camps in
    summer, sometimes inside a shoe or cupboard.

- id: tropical-platanna
  commonName: Tropical Platanna
  scientificName: Xenopus muelleri
  afrikaansName: Geelpensplatanna
  otherNames: [Müller's platanna, Müller's clawed frog, Clawed toad]
  category: frog
  family: Pipidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [grey, brown, green, yellow, orange]
  habitats: [water, riverine]
  activity: both
  similarSpecies: [common-river-frog]
  feeding: >-
    Having no tongue, it stuffs insect larvae, tadpoles and carrion into its mouth with its fingers.
  behaviour: >-
    Lives and even calls underwater, sensing ripples through stitch-like organs along its sides. It
    sometimes travels overland between pools.
  habitat: >-
    Warm pans, dams and quiet river backwaters.
  conservation: >-
    Common in the tropical lowlands, and important food for storks, herons and catfish as pools
    shrink.
  fieldNotes: >-
    Flat, slippery and grey, with upward-looking eyes, a short tentacle below each, and clawed hind
    feet webbed in orange-yellow. It never sits upright on the bank like a river frog. Watch still
    water from a hide for one rising to gulp air.
