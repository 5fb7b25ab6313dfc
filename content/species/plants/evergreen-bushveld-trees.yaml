- id: shepherds-tree
  commonName: Shepherd's Tree
  scientificName: Boscia albitrunca
  afrikaansName: Witgat
  otherNames: [Shepherd's Bush, Matoppie]
  category: plant
  family: Capparaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [green, white, grey]
  habitats: [woodland, mopane, rocky, grassland]
  similarSpecies: [bead-bean, jacket-plum, bushveld-gardenia]
  feeding: >-
    Its protein-rich leaves sustain giraffe and antelope in drought, and feed caterpillars of the
    brown-veined white butterfly.
  behaviour: >-
    Extraordinarily deep roots keep it green all year. Small, yellowish, petal-less flowers appear
    in spring.
  habitat: >-
    Dry, open woodland on sand or lime-rich soil, and termite mounds.
  conservation: >-
    Protected by national law, as it is slow to regenerate and often lopped for livestock.
  fieldNotes: >-
    A stocky, smooth, whitish trunk supports a dense crown of small, leathery leaves, usually
    trimmed level underneath by browsers. Bead-bean has softer, long-stalked leaves. It is most
    conspicuous in winter in the arid country near Pafuri.

- id: bead-bean
  commonName: Bead-bean
  scientificName: Maerua angolensis
  afrikaansName: Knoppiesboontjieboom
  otherNames: [Bead-bean Tree]
  category: plant
  family: Capparaceae
  sizeClass: m
  colours: [green, white]
  habitats: [woodland, thicket, mopane]
  similarSpecies: [shepherds-tree, woolly-caper-bush]
  feeding: >-
    Giraffe and kudu browse it, and caterpillars of white butterflies sometimes strip it completely.
  behaviour: >-
    Flowers from late winter into spring, each bloom a pincushion of long white stamens that fade to
    yellow.
  habitat: >-
    Dry bushveld and thicket, frequently on termite mounds.
  conservation: >-
    Sparse but very widespread in Africa, recovering quickly from defoliation.
  fieldNotes: >-
    Slender, hanging fruits are pinched into uneven beads, although the tree is a caper and not a
    bean. The bristle-tipped leaves have much longer stalks than those of shepherd's tree. Solitary
    specimens occur park-wide, showing green when their neighbours are bare.

- id: magic-guarri
  commonName: Magic Guarri
  scientificName: Euclea divinorum
  afrikaansName: Towerghwarrie
  otherNames: [Diamond-leaved Euclea, Magic Gwarri]
  category: plant
  family: Ebenaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [green, grey]
  habitats: [thicket, woodland, riverine, mopane, grassland]
  similarSpecies: [hairy-guarri, narrow-leaved-mustard-tree]
  feeding: >-
    Birds eat the small berries, but the tannin-laden leaves are a last resort for browsers.
  behaviour: >-
    Spreads by root suckers into evergreen colonies. Tiny, cream, cup-shaped flowers open from
    August to December.
  habitat: >-
    Brackish flats and valley bottoms, where it signals sodium-rich soil.
  conservation: >-
    Avoided by most animals, it holds its own on heavily used ground.
  fieldNotes: >-
    A dense, rounded bush with narrow, leathery, olive-green leaves whose edges are strongly waved.
    Hairy guarri is darker, with broader leaves and furry shoots. It is abundant near drainage lines
    throughout the park, and often the only greenery in August.

- id: hairy-guarri
  commonName: Hairy Guarri
  scientificName: Euclea natalensis
  afrikaansName: Harige ghwarrie
  otherNames: [Natal Guarri, Large-leaved Guarri]
  category: plant
  family: Ebenaceae
  sizeClass: m
  colours: [green, black, red]
  habitats: [riverine, thicket, rocky]
  similarSpecies: [magic-guarri, jackalberry]
  feeding: >-
    Monkeys, hornbills and bulbuls eat the berries; the hard foliage is only lightly browsed.
  behaviour: >-
    Heavily scented, creamy flowers appear from winter into summer. Fruits on female plants pass
    through red to black.
  habitat: >-
    River thickets, koppies and bush clumps on termite mounds.
  conservation: >-
    An adaptable species, secure from coastal dunes to inland hills.
  fieldNotes: >-
    Glossy, very dark leaves with rusty hairs underneath and on the young twigs distinguish it from
    the paler, hairless magic guarri. It tends to grow singly, in the shade of bigger trees. Look
    along watercourses and around outcrops in the south.

- id: bushveld-saffron
  commonName: Bushveld Saffron
  scientificName: Elaeodendron transvaalense
  afrikaansName: Bosveldsaffraan
  otherNames: [Transvaal Saffron, Lepelhout]
  scientificSynonyms: [Cassine transvaalensis]
  category: plant
  family: Celastraceae
  sizeClass: l
  otherSizeClass: m
  colours: [green, grey]
  habitats: [woodland, thicket, riverine]
  similarSpecies: [shepherds-tree, jacket-plum]
  feeding: >-
    Giraffe, kudu and impala browse the foliage, and birds and baboons eat the fruit.
  behaviour: >-
    Slow-growing, with small, greenish-white flowers in summer and yellowish berries that ripen in
    winter.
  habitat: >-
    Bushveld near streams, on brackish flats and on termite mounds.
  conservation: >-
    A protected tree, listed nationally as Near Threatened because so much bark is harvested outside
    reserves.
  fieldNotes: >-
    Narrow, grey-green, often finely toothed leaves sit in tufts on stubby side shoots along arching
    branches. The trunk is greyer than that of shepherd's tree, whose leaves are never toothed.
    Search for scattered individuals in the southern granite country.

- id: narrow-leaved-mustard-tree
  commonName: Narrow-leaved Mustard Tree
  scientificName: Salvadora australis
  otherNames: [Transvaal Mustard Tree, Leeubos]
  scientificSynonyms: [Salvadora angustifolia var. australis]
  category: plant
  family: Salvadoraceae
  sizeClass: m
  colours: [grey, green]
  habitats: [thicket, mopane, riverine]
  similarSpecies: [magic-guarri, shepherds-tree]
  feeding: >-
    Impala, nyala, kudu and elephant browse the salty leaves, especially late in the dry season.
  behaviour: >-
    Evergreen, with minute greenish flowers from late winter, followed by small, pinkish berries.
    The short trunk often leans or twists with age.
  habitat: >-
    Bare, saline flats on the floodplains of hot river valleys.
  conservation: >-
    A soil specialist that gives food and shade where few other trees can grow.
  fieldNotes: >-
    A low, untidy dome of drooping branches with narrow, slightly fleshy, grey leaves in opposite
    pairs. Magic guarri is greener, with wavy leaf edges. It is typical of the dusty flats beside
    the Shingwedzi and Luvuvhu rivers.

- id: pepper-bark-tree
  commonName: Pepper-bark Tree
  scientificName: Warburgia salutaris
  afrikaansName: Peperbasboom
  otherNames: [Pepperbark, Isibhaha]
  scientificSynonyms: [Warburgia breyeri]
  category: plant
  family: Canellaceae
  sizeClass: l
  colours: [green, brown]
  habitats: [woodland, thicket, rocky, riverine]
  similarSpecies: [jackalberry]
  isLocationSensitive: true
  feeding: >-
    Monkeys and baboons take the fruit, and elephants sometimes browse it despite the pungent
    leaves.
  behaviour: >-
    An evergreen with small, greenish flowers in autumn. It sets little sound seed and spreads
    mostly by root suckers.
  habitat: >-
    Wooded country; details are withheld to protect the remaining trees.
  conservation: >-
    Listed nationally as Vulnerable after illegal bark stripping, and protected by law. SANParks has
    raised and given away thousands of saplings to ease the pressure.
  fieldNotes: >-
    A slender tree with rough brown bark and very glossy, lance-shaped leaves, paler below, with the
    midrib slightly off centre. Jackalberry leaves are duller and blunter. Because it is targeted by
    poachers, this guide gives no locations.

- id: wild-olive
  commonName: Wild Olive
  scientificName: Olea europaea
  afrikaansName: Olienhout
  otherNames: [African Olive]
  scientificSynonyms: [Olea africana, Olea europaea subsp. africana, Olea europaea subsp. cuspidata]
  category: plant
  family: Oleaceae
  sizeClass: l
  otherSizeClass: m
  colours: [green, grey, black]
  habitats: [rocky, riverine, woodland]
  similarSpecies: [magic-guarri, water-elder]
  feeding: >-
    Starlings, pigeons, monkeys and baboons eat the little olives, and kudu browse the leaves.
  behaviour: >-
    Slow and long-lived. Sprays of tiny, scented white flowers in summer give purple-black fruit by
    winter.
  habitat: >-
    Rocky hillsides and stream banks.
  conservation: >-
    Uncommon in the Lowveld heat, but among the most widespread trees elsewhere in South Africa. It
    is a subspecies of the cultivated Mediterranean olive.
  fieldNotes: >-
    A gnarled trunk carries a dense, greyish, rounded crown. The narrow, paired leaves are shiny
    above and silvery or golden below, and flatter than those of magic guarri. Look for it in the
    higher country of the south-west.

- id: red-spike-thorn
  commonName: Red Spike-thorn
  scientificName: Gymnosporia senegalensis
  afrikaansName: Rooipendoring
  otherNames: [Confetti Tree, Confetti Spike-thorn]
  scientificSynonyms: [Maytenus senegalensis]
  category: plant
  family: Celastraceae
  iucn: LC
  sizeClass: m
  otherSizeClass: s
  colours: [green, grey, white, red]
  habitats: [thicket, riverine, woodland, grassland]
  similarSpecies: [blue-sourplum, magic-guarri]
  feeding: >-
    Kudu, giraffe and impala browse it in winter, flies and bees visit the flowers, and birds take
    the seeds.
  behaviour: >-
    Masses of small, scented cream flowers open from June to October, then drop like confetti.
    Small, round, reddish capsules follow.
  habitat: >-
    Floodplains, river banks and low-lying open bush.
  conservation: >-
    Suckers after fire and can encroach on disturbed ground.
  fieldNotes: >-
    A many-stemmed bush with straight spines, reddish twigs and pale, blue-grey leaves on pink
    stalks. Their finely toothed edges separate it from blue sourplum. It is common across the park,
    particularly on the flats near Lower Sabie.

- id: simple-spined-num-num
  commonName: Simple-spined Num-num
  scientificName: Carissa spinarum
  afrikaansName: Enkeldoringnoemnoem
  otherNames: [Climbing Num-num]
  scientificSynonyms: [Carissa edulis]
  category: plant
  family: Apocynaceae
  sizeClass: m
  otherSizeClass: s
  colours: [green, white, pink, red, purple]
  habitats: [thicket, riverine, woodland, camp]
  similarSpecies: [red-spike-thorn, woolly-caper-bush]
  warning: >-
    Unripe fruit and the milky sap can be poisonous if swallowed.
  feeding: >-
    Birds and monkeys eat the berries, and kudu, nyala and bushbuck browse the shoots.
  behaviour: >-
    Pink buds open into jasmine-scented white stars in spring. The fruit ripens through red to
    purplish black. The plant keeps its leaves through the dry season.
  habitat: >-
    Riverside thickets and termite mounds, where it scrambles into trees.
  conservation: >-
    Not threatened, and its thorny cover makes safe nesting places for small birds.
  fieldNotes: >-
    Glossy, paired leaves, milky sap and straight spines in opposite pairs identify it; other
    num-nums have forked spines, and red spike-thorn has dull, alternate leaves. Follow the scent
    along southern streams from September to December.
