- id: cape-porcupine
  commonName: Cape Porcupine
  scientificName: Hystrix africaeaustralis
  afrikaansName: Kaapse ystervark
  otherNames: [South African porcupine]
  category: mammal
  family: Hystricidae
  iucn: LC
  sizeClass: s
  colours: [black, white, brown]
  habitats: [woodland, rocky, thicket, grassland, mopane, riverine]
  activity: night
  feeding: >-
    Digs up bulbs and roots, gnaws bark, including poisonous tamboti, and chews bones for their
    minerals.
  behaviour: >-
    Lifelong pairs share a burrow. It cannot shoot its quills, but rattles them, stamps and then
    rushes backwards into an attacker.
  habitat: >-
    Most habitats, particularly broken ground with caves or old aardvark holes.
  conservation: >-
    Killed as a crop pest and for meat and decorative quills, yet still common across southern
    Africa.
  fieldNotes: >-
    Africa's largest rodent, covered in long black and white quills with a sweeping crest of
    bristles; nothing else looks like it. Night drives throughout the park meet it trundling along
    the road. By day, look for trees freshly ring-barked at the base.

- id: greater-cane-rat
  commonName: Greater Cane Rat
  scientificName: Thryonomys swinderianus
  afrikaansName: Groot rietrot
  otherNames: [Grasscutter, Greater canerat]
  category: mammal
  family: Thryonomyidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, grey, tan]
  habitats: [water, riverine, grassland]
  activity: both
  similarSpecies: [rock-hyrax, marsh-mongoose]
  feeding: >-
    Fells reeds and thick grasses with broad orange incisors, leaving little heaps of chopped stems.
  behaviour: >-
    Small groups use tunnels through the vegetation, mainly at night. They thump their hind feet and
    whistle when alarmed, and swim well.
  habitat: >-
    Reed beds and rank grass beside rivers and vleis.
  conservation: >-
    Heavily hunted, and even farmed, for meat in West Africa without becoming scarce. Here it is
    important prey for pythons and leopards.
  fieldNotes: >-
    A stout, rabbit-sized rodent with bristly, speckled brown fur, a blunt muzzle and a short, thin
    tail. Dassies have no visible tail and keep to rocks. Look down into the reeds from bridges and
    hides along the Sabie at dusk or dawn.

- id: springhare
  commonName: Springhare
  scientificName: Pedetes capensis
  afrikaansName: Springhaas
  otherNames: [Spring hare, Southern African springhare]
  category: mammal
  family: Pedetidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [tan, brown, orange, black]
  habitats: [grassland, mopane, woodland]
  activity: night
  similarSpecies: [scrub-hare]
  feeding: >-
    Eats grass seed, green shoots and the underground stems of couch grass, seldom straying far from
    its burrow.
  behaviour: >-
    A rodent, despite the name, that hops on its hind legs. It often plugs the tunnel behind it with
    soil to keep out snakes.
  habitat: >-
    Short, open grass on deep sand; it cannot dig in heavy clay.
  conservation: >-
    Much hunted for meat in Botswana and slow-breeding for a rodent, but still plentiful.
  fieldNotes: >-
    Looks like a miniature cinnamon kangaroo, with tiny forelegs and a long, black-tipped bushy tail
    that no true hare has. Its eyeshine bobs up and down in a spotlight. Take a night drive from
    Letaba, Shingwedzi or Punda Maria.

- id: smiths-bush-squirrel
  commonName: Smith's Bush Squirrel
  scientificName: Paraxerus cepapi
  afrikaansName: Boomeekhoring
  otherNames: [Tree squirrel, Yellow-footed squirrel, Mopane squirrel]
  scientificSynonyms: [Paraxerus cepapi cepapi]
  category: mammal
  family: Sciuridae
  iucn: LC
  sizeClass: xs
  colours: [tan, grey, brown, yellow]
  habitats: [woodland, mopane, camp, riverine, thicket, grassland, rocky]
  activity: day
  similarSpecies: [slender-mongoose, common-dwarf-mongoose]
  feeding: >-
    Seeds, marula kernels, berries, flowers and some insects. Surplus seeds are buried singly beside
    grass tufts, and forgotten ones sprout.
  behaviour: >-
    Families share a tree hole and a common scent. They mob snakes, owls and mongooses with a
    rattling, bird-like chatter and flicking tails.
  habitat: >-
    Mopane and mixed woodland with old, hollow trees.
  conservation: >-
    Abundant, but dependent on cavities, which become scarce where mature trees are cut for
    firewood.
  fieldNotes: >-
    The park's only squirrel, grizzled yellowish grey with a paler belly and a bushy tail. A slender
    mongoose is longer, with a black tail tip. Found in nearly every camp, and often seen basking
    outside its hole on cold mornings.

- id: scrub-hare
  commonName: Scrub Hare
  scientificName: Lepus saxatilis
  afrikaansName: Kolhaas
  otherNames: [African savanna hare, Rabbit]
  scientificSynonyms: [Lepus victoriae, Lepus microtis]
  category: mammal
  family: Leporidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [grey, brown, tan, white]
  habitats: [grassland, woodland, thicket, mopane, camp]
  activity: night
  similarSpecies: [springhare]
  feeding: >-
    Grazes short green grass, and eats its own soft droppings to digest the meal a second time.
  behaviour: >-
    Spends the day pressed into a hollow under a bush, ears flat, bolting only when almost trodden
    on. The young are born furred and open-eyed.
  habitat: >-
    Scrub and woodland with grassy clearings.
  conservation: >-
    Common despite hunting and many predators. Lowveld animals are now often assigned to a separate
    species, the African savanna hare.
  fieldNotes: >-
    Grizzled grey-brown, with long ears, a white belly, a rusty nape and a black and white tail. The
    scarce Cape hare is very similar, but has a duller nape and keeps to open grassland. Almost
    guaranteed on verges during night drives, where it zigzags ahead of the lights.

- id: rock-hyrax
  commonName: Rock Hyrax
  scientificName: Procavia capensis
  afrikaansName: Klipdas
  otherNames: [Dassie, Rock dassie, Rock rabbit, Cape hyrax]
  scientificSynonyms: [Procavia capensis capensis]
  category: mammal
  family: Procaviidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [brown, grey, tan]
  habitats: [rocky]
  activity: day
  similarSpecies: [yellow-spotted-rock-hyrax, greater-cane-rat]
  feeding: >-
    Grazes and browses in short, hurried bouts close to shelter, tolerating several plants poisonous
    to other animals.
  behaviour: >-
    Colonies bask for hours to warm up while a sentinel watches for eagles. Moist, rubbery soles
    grip steep rock.
  habitat: >-
    Cliffs and boulder piles with deep crevices.
  conservation: >-
    Widespread and the main prey of Verreaux's eagle, yet curiously missing from many
    suitable-looking koppies in southern Kruger.
  fieldNotes: >-
    Like a big, tailless, brown guinea pig, with a dark patch in the middle of the back. The
    yellow-spotted hyrax has a pale patch and white eyebrows. Scan sunlit ledges from the Olifants
    River northwards in the morning; white urine streaks mark the colonies.

- id: yellow-spotted-rock-hyrax
  commonName: Yellow-spotted Rock Hyrax
  scientificName: Heterohyrax brucei
  afrikaansName: Geelkoldas
  otherNames: [Dassie, Yellow-spotted dassie, Bush hyrax]
  category: mammal
  family: Procaviidae
  iucn: LC
  sizeClass: s
  otherSizeClass: xs
  colours: [grey, brown, white, tan]
  habitats: [rocky]
  activity: day
  similarSpecies: [rock-hyrax]
  feeding: >-
    Mainly a browser, climbing well out along thin branches for the leaves of figs, bushwillows and
    thorn trees.
  behaviour: >-
    Often shares crevices, basking spots and even nurseries with the rock hyrax, although the two
    never interbreed. Its alarm is a shrill whistle.
  habitat: >-
    Wooded sandstone ridges and koppies.
  conservation: >-
    Common from here north to Ethiopia, but small colonies on isolated outcrops can be wiped out by
    drought or mange.
  fieldNotes: >-
    Greyer and slighter than the rock hyrax, with bold white eyebrows, white underparts and a cream
    or yellowish spot on the back. In Kruger it lives in the far north: check the rocks around Punda
    Maria and Pafuri soon after sunrise.
