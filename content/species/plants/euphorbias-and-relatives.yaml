- id: tamboti
  commonName: Tamboti
  scientificName: Spirostachys africana
  afrikaansName: Tambotie
  otherNames: [Jumping-bean Tree, Tambootie, African Sandalwood]
  category: plant
  family: Euphorbiaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [green, black, red, grey, brown]
  habitats: [riverine, thicket, woodland, camp]
  similarSpecies: [jackalberry, leadwood, magic-guarri]
  warning: >-
    The milky sap blisters skin and can cause blindness, and all parts are poisonous. Never burn the
    wood: its smoke is toxic and contaminates food. If any sap enters an eye, rinse with plenty of
    water and get medical help at once.
  feeding: >-
    Porcupines gnaw the bark, antelope eat fallen leaves, and francolins and doves take the seeds.
  behaviour: >-
    Small catkins appear in early spring. Fallen fruit segments hop about when moth larvae inside
    them twitch.
  habitat: >-
    Groves on brackish clay flats and along seasonal streams.
  conservation: >-
    Sought after outside reserves for its scented, beautifully figured timber.
  fieldNotes: >-
    A straight trunk with near-black bark cracked into neat rectangles; leadwood has a similar
    pattern in pale grey. A few red leaves usually show among the green, and whole groves redden in
    early winter. Common along watercourses in the south and centre.

- id: common-tree-euphorbia
  commonName: Common Tree Euphorbia
  scientificName: Euphorbia ingens
  afrikaansName: Gewone naboom
  otherNames: [Naboom, Candelabra Tree]
  category: plant
  family: Euphorbiaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [green, yellow, grey]
  habitats: [rocky, woodland, thicket, camp]
  similarSpecies: [lesser-candelabra-tree, lebombo-euphorbia]
  warning: >-
    The milky latex is highly poisonous, blisters skin and can cause blindness. Never cut or break
    the stems. If any latex enters an eye, rinse at once with plenty of water for at least 15
    minutes and get urgent medical help.
  feeding: >-
    Bees and flies swarm to the flowers and birds eat the seeds, but few mammals tolerate the latex.
  behaviour: >-
    Green stems store water and do the work of leaves. Yellow-green flowers line their ridges in
    autumn and winter.
  habitat: >-
    Koppies, termite mounds and well-drained bushveld.
  conservation: >-
    Easily killed by hot fires; trade in succulent euphorbias is regulated under CITES.
  fieldNotes: >-
    A massive, cactus-like tree whose upright branches fork repeatedly into a dense crown. It keeps
    its lower branches, unlike the lesser candelabra tree and Lebombo euphorbia, which have long,
    bare trunks. Scattered through the park, especially in the southern hills.

- id: lesser-candelabra-tree
  commonName: Lesser Candelabra Tree
  scientificName: Euphorbia cooperi
  afrikaansName: Bosveldkandelaarnaboom
  otherNames: [Bushveld Candelabra Euphorbia, Transvaal Candelabra Tree]
  category: plant
  family: Euphorbiaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [green, yellow, grey]
  habitats: [rocky]
  similarSpecies: [common-tree-euphorbia, lebombo-euphorbia]
  warning: >-
    Its caustic latex burns skin and can blind. Even fumes from a damaged stem sting the eyes and
    throat. If any latex enters an eye, rinse at once with plenty of water for at least 15 minutes
    and get urgent medical help.
  feeding: >-
    Doves and francolins pick up the seeds, and insects take the nectar; browsers mostly leave it
    alone.
  behaviour: >-
    Sheds its lowest branches as it grows. Yellowish flowers in winter and spring become reddish,
    three-lobed capsules. The fallen limbs leave rings of holes in the trunk.
  habitat: >-
    Sunny granite outcrops and rocky ridges.
  conservation: >-
    Depends on bare rock as a refuge from grass fires.
  fieldNotes: >-
    Branches curve out and up from the top of a bare trunk like a chandelier, each pinched into a
    chain of heart-shaped segments. Common tree euphorbia has straighter, forking limbs. Look on
    koppies near Berg-en-Dal and Phalaborwa.

- id: lebombo-euphorbia
  commonName: Lebombo Euphorbia
  scientificName: Euphorbia confinalis
  afrikaansName: Lebombonaboom
  otherNames: [Lebombo Milk Tree]
  category: plant
  family: Euphorbiaceae
  sizeClass: l
  colours: [green, grey]
  habitats: [rocky]
  similarSpecies: [lesser-candelabra-tree, common-tree-euphorbia]
  warning: >-
    Broken stems leak a poisonous white latex that burns the skin and can seriously damage the eyes.
    If any latex enters an eye, rinse at once with plenty of water for at least 15 minutes and get
    urgent medical help.
  feeding: >-
    Flies, wasps and bees feed at the flowers, and seed-eating birds forage below the bursting
    capsules.
  behaviour: >-
    Small, pale yellow flowers appear along the stem angles in winter. Old branches drop, leaving
    the trunk ever taller.
  habitat: >-
    Rhyolite and sandstone ridges, often with Lebombo ironwood.
  conservation: >-
    Has a restricted range, of which Kruger protects a significant part.
  fieldNotes: >-
    A tall, pole-like trunk, sometimes with a few side trunks, ends in a small tuft of slender
    branches. Their sides are almost parallel, without the lesser candelabra tree's heart-shaped
    joints. Scan the Lebombo skyline near N'wanetsi and the Olifants River.

- id: rubber-euphorbia
  commonName: Rubber Euphorbia
  scientificName: Euphorbia tirucalli
  afrikaansName: Kraalnaboom
  otherNames: [Pencil Tree, Rubber Hedge Euphorbia, Milk Bush]
  category: plant
  family: Euphorbiaceae
  iucn: LC
  sizeClass: m
  colours: [green, brown]
  habitats: [rocky, thicket, camp]
  similarSpecies: [common-tree-euphorbia, cactus-vine]
  warning: >-
    The copious latex is poisonous, burns skin and can blind. Twigs snap easily, so do not touch
    them. If any latex enters an eye, rinse at once with plenty of water for at least 15 minutes and
    get urgent medical help.
  feeding: >-
    Butterflies and bees visit the flowers and birds take the seeds, while most browsers avoid it.
  behaviour: >-
    Its tiny leaves soon fall, leaving green twigs to photosynthesise. Inconspicuous yellowish
    flowers cluster at the tips in spring.
  habitat: >-
    Rocky hills and dense, dry bush.
  conservation: >-
    Long planted as a living stock fence, so clumps may mark former homesteads.
  fieldNotes: >-
    A rounded tangle of smooth, cylindrical, pencil-thick twigs on a rough, dark trunk. The park's
    other tree euphorbias all have angled, spiny stems. It grows in isolated patches, mainly in
    hilly country, and stands out green in winter.

- id: large-fever-berry
  commonName: Large Fever-berry
  scientificName: Croton megalobotrys
  afrikaansName: Grootkoorsbessie
  otherNames: [Fever-berry Croton]
  category: plant
  family: Euphorbiaceae
  iucn: LC
  sizeClass: l
  colours: [green, grey]
  habitats: [riverine, thicket]
  similarSpecies: [lavender-fever-berry, sycamore-fig]
  warning: >-
    Treat the seeds as poisonous: those of a related croton cause violent vomiting and diarrhoea.
  feeding: >-
    Elephants browse it, as do nyala and bushbuck, and doves eat the fallen seeds.
  behaviour: >-
    Grows quickly on fresh silt. Spikes of yellowish-green flowers in spring produce walnut-sized
    fruits that ripen yellow-brown. New leaves have a silvery down that soon wears off.
  habitat: >-
    Banks and floodplains of the larger rivers.
  conservation: >-
    Often among the first trees to recolonise banks stripped by floods.
  fieldNotes: >-
    A leafy, pale-barked tree with long-stalked, toothed, roughly triangular leaves that taper to a
    point. They are green beneath, without the silver of lavender fever-berry. It forms dense groves
    along the Olifants, Letaba, Shingwedzi and Luvuvhu rivers.

- id: lavender-fever-berry
  commonName: Lavender Fever-berry
  scientificName: Croton gratissimus
  afrikaansName: Laventelkoorsbessie
  otherNames: [Lavender Croton]
  category: plant
  family: Euphorbiaceae
  sizeClass: m
  colours: [green, grey, white, orange]
  habitats: [rocky]
  similarSpecies: [large-fever-berry, silver-raisin, lebombo-ironwood]
  warning: >-
    The bark contains a poison. Do not let children chew any part of the tree.
  feeding: >-
    Kudu and elephant browse the aromatic foliage, and guineafowl and doves collect the seeds.
  behaviour: >-
    Strings of buds hang all winter before opening into small cream stars after the first rains. The
    small, three-lobed capsules burst open when dry.
  habitat: >-
    Rocky hillsides and sandstone ledges.
  conservation: >-
    Widespread and secure on stony ground that is of little use for farming.
  fieldNotes: >-
    The leaves flash silver underneath, where they are dotted with cinnamon scales, and a few bright
    orange ones nearly always hang in the crown. Lebombo ironwood has rounder, woolly-backed leaves.
    Look on the hills around Punda Maria and Pafuri.

- id: lebombo-ironwood
  commonName: Lebombo Ironwood
  scientificName: Androstachys johnsonii
  afrikaansName: Lebombo-ysterhout
  otherNames: [Msimbiti, Simbi Tree]
  category: plant
  family: Picrodendraceae
  sizeClass: l
  colours: [green, grey, white]
  habitats: [rocky, thicket]
  similarSpecies: [lavender-fever-berry, tamboti]
  feeding: >-
    Little browsed apart from occasional use by elephants, though its thickets shelter small
    antelope.
  behaviour: >-
    Very slow-growing and nearly evergreen. Wind-pollinated flowers appear in early summer, with the
    sexes on different trees.
  habitat: >-
    Hot, dry, rocky ridges, where it forms almost pure stands.
  conservation: >-
    Its termite-proof timber is heavily logged in Mozambique, making protected stands valuable.
  fieldNotes: >-
    Straight, bare, grey poles grow so closely that little survives beneath. The rounded leaves are
    in opposite pairs, dark above and white-woolly below, unlike tamboti's plain green ones. Stands
    cap the Lebombo ridges near the Olifants River and the sandstone hills at Punda Maria.

- id: potato-bush
  commonName: Potato Bush
  scientificName: Phyllanthus reticulatus
  afrikaansName: Aartappelbos
  otherNames: [Potato Plant, Roast Potato Bush]
  category: plant
  family: Phyllanthaceae
  sizeClass: m
  otherSizeClass: s
  colours: [green, black, brown]
  habitats: [riverine, thicket, camp]
  similarSpecies: [white-berry-bush]
  feeding: >-
    Nyala, bushbuck and kudu browse the leaves, and birds eat the small, blackish berries.
  behaviour: >-
    Minute flowers, most plentiful in late winter and spring, release their scent at dusk to attract
    tiny moths. Its slender stems often lean on neighbouring shrubs.
  habitat: >-
    Riverside undergrowth and floodplain thickets.
  conservation: >-
    Common, and quick to regrow on banks disturbed by floods.
  fieldNotes: >-
    Usually smelt before it is seen: it causes the aroma of cooked potatoes on evening river drives.
    Small leaves lie in two rows along thin twigs, resembling leaflets; white-berry bush has paler
    leaves and white fruit. Try the Sabie River near Skukuza.

- id: white-berry-bush
  commonName: White-berry Bush
  scientificName: Flueggea virosa
  afrikaansName: Witbessiebos
  otherNames: [Snowberry Tree]
  scientificSynonyms: [Securinega virosa]
  category: plant
  family: Phyllanthaceae
  sizeClass: m
  otherSizeClass: s
  colours: [green, white, brown]
  habitats: [woodland, thicket, riverine, rocky]
  similarSpecies: [potato-bush]
  feeding: >-
    Bulbuls, francolins and monkeys gobble the berries, and kudu and impala browse the twigs.
  behaviour: >-
    Tiny greenish flowers appear from October, with male and female on separate bushes. Fruit ripens
    from December to March.
  habitat: >-
    Mixed bushveld, termite mounds and the edges of thickets.
  conservation: >-
    Spread widely by birds, and secure from Africa to Australia.
  fieldNotes: >-
    Many straight, wand-like stems carry soft, pale leaves that are widest near the tip. In late
    summer, females are strung with little waxy white berries, where potato bush has dark ones. It
    is a common roadside shrub throughout the park.

- id: tassel-berry
  commonName: Tassel Berry
  scientificName: Antidesma venosum
  afrikaansName: Voëlsitboom
  otherNames: [Tasselberry]
  category: plant
  family: Phyllanthaceae
  sizeClass: m
  colours: [green, red, black, purple]
  habitats: [woodland, riverine, thicket]
  similarSpecies: [wild-medlar, white-berry-bush]
  feeding: >-
    Fruit-eating birds flock to it, joined by monkeys, baboons and antelope.
  behaviour: >-
    Catkin-like flower spikes appear in early summer. Female trees fruit from late summer into
    autumn, the berries ripening unevenly. Insect galls often deform the spikes into tangled masses.
  habitat: >-
    Moist, sandy woodland and stream margins.
  conservation: >-
    Limited in Kruger by rainfall, though plentiful nearer the coast and escarpment.
  fieldNotes: >-
    Hanging tassels of small berries show green, white, red and purple-black all at once. The
    leathery oval leaves are glossy above and rusty-haired below, where wild medlar's are furry all
    over. The loops around Pretoriuskop are the best place to look.
