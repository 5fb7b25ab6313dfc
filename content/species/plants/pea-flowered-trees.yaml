- id: apple-leaf
  commonName: Apple-leaf
  scientificName: Philenoptera violacea
  afrikaansName: Appelblaar
  otherNames: [Rain Tree]
  scientificSynonyms: [Lonchocarpus capassa, Lonchocarpus violaceus]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [green, grey, purple, tan, pink, brown]
  habitats: [woodland, riverine, mopane, grassland, camp]
  similarSpecies: [tree-wisteria, leadwood]
  feeding: >-
    Elephant and giraffe browse it, and spittlebugs tap so much sap that the tree seems to rain
    before summer.
  behaviour: >-
    Fragrant lilac pea flowers open from September to December, followed by flat pods that stay
    closed.
  habitat: >-
    Most veld types, with the largest trees along rivers and drainage lines.
  conservation: >-
    Nationally protected; saplings are often kept stunted by browsing elephants.
  fieldNotes: >-
    A crooked, pale, blotchy trunk supports a sparse crown that always looks moth-eaten. Each stiff,
    grey-green leaf has one large end leaflet and one or two smaller pairs, unlike leadwood's tiny
    simple leaves. Common park-wide, with fine examples near Letaba and Shingwedzi.

- id: tree-wisteria
  commonName: Tree Wisteria
  scientificName: Bolusanthus speciosus
  afrikaansName: Vanwykshout
  otherNames: [Elephant Wood]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [purple, blue, green, brown]
  habitats: [woodland, mopane, grassland, camp]
  similarSpecies: [apple-leaf, cork-bush, violet-tree]
  feeding: >-
    Vervet monkeys eat the flower buds, while giraffe and duiker occasionally take leaves and pods.
  behaviour: >-
    Briefly deciduous, flowering between August and January, often as the fresh leaves emerge.
    Narrow, papery pods follow in bunches.
  habitat: >-
    Heavy clay soils in open bushveld and mopane country.
  conservation: >-
    Its termite-resistant stems are cut for posts outside reserves, but it is widely cultivated.
  fieldNotes: >-
    A slender, often several-stemmed tree with deeply grooved bark and drooping, shiny,
    sickle-shaped leaflets. Blue-violet flowers hang in trusses, where apple-leaf holds paler sprays
    outwards. It is scattered through the park and easily overlooked until spring.

- id: kiaat
  commonName: Kiaat
  scientificName: Pterocarpus angolensis
  afrikaansName: Kiaat
  otherNames: [Wild Teak, Transvaal Teak, Bloodwood, Mukwa]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [green, yellow, brown, orange]
  habitats: [woodland, rocky]
  similarSpecies: [round-leaved-bloodwood, large-leaved-false-thorn]
  feeding: >-
    Baboons, monkeys and squirrels tackle the young pods, and elephant and kudu browse the leaves.
  behaviour: >-
    Orange-yellow flowers appear briefly in spring. Seedlings die back every winter for years while
    they build a deep root.
  habitat: >-
    Deep sand and hill slopes in the wettest parts of the park.
  conservation: >-
    A protected tree, overcut across much of Africa for furniture and carvings.
  fieldNotes: >-
    The pod is unmistakable: a bristly ball ringed by a broad papery wing, like a fried egg.
    Round-leaved bloodwood has small, smooth pods. Wounds in the dark bark ooze red sap. See it
    between Numbi Gate and Pretoriuskop, where pods hang well into winter.

- id: round-leaved-bloodwood
  commonName: Round-leaved Bloodwood
  scientificName: Pterocarpus rotundifolius
  afrikaansName: Dopperkiaat
  otherNames: [Round-leaved Teak, Round-leaved Kiaat]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [green, yellow, grey]
  habitats: [woodland, thicket, grassland, rocky]
  similarSpecies: [kiaat, apple-leaf]
  feeding: >-
    A great favourite of elephants, which break the stems; kudu and impala browse the regrowth.
  behaviour: >-
    Fragrant yellow flowers open in sudden flushes after summer rain and last just a few days,
    humming with bees.
  habitat: >-
    Open bushveld on loam, clay and stony slopes.
  conservation: >-
    Fire and elephants keep most plants in the park as many-stemmed shrubs instead of trees.
  fieldNotes: >-
    Shiny, almost circular leaflets with neat parallel side veins identify it, usually on a clump of
    upright stems. Its flat pods lack the central bristles of kiaat. Colonies are common in the
    south and centre, particularly towards Malelane and Berg-en-Dal.

- id: zebrawood
  commonName: Zebrawood
  scientificName: Dalbergia melanoxylon
  afrikaansName: Sebrahout
  otherNames: [African Blackwood, Mpingo]
  category: plant
  family: Fabaceae
  iucn: NT
  sizeClass: m
  colours: [green, grey, white]
  habitats: [woodland, thicket, mopane, rocky, grassland]
  similarSpecies: [sickle-bush, hairy-caterpillar-pod]
  feeding: >-
    Impala, kudu and giraffe browse the leaves, and elephants dig for the roots.
  behaviour: >-
    Extremely slow-growing. Small, scented white flowers appear from October to December, followed
    by thin, papery pods.
  habitat: >-
    Clay plains and rocky ground in dry bushveld.
  conservation: >-
    Logged in East Africa for clarinets, oboes and carvings; international trade is controlled under
    CITES.
  fieldNotes: >-
    A straggling, pale grey shrub with rigid, spine-tipped side shoots and small, blunt leaflets,
    much coarser than a sickle bush's. The name refers to black heartwood inside yellowish sapwood,
    visible on broken stems. Look on the central plains and among shrub mopane.

- id: nyala-tree
  commonName: Nyala Tree
  scientificName: Xanthocercis zambesiaca
  afrikaansName: Njalaboom
  otherNames: [Nyala Berry, Mashatu Tree]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: xl
  colours: [green, grey, brown, white, yellow]
  habitats: [riverine, camp]
  similarSpecies: [jackalberry, natal-mahogany]
  feeding: >-
    Baboons, monkeys and birds feed in the crown, dropping fruit to nyala, bushbuck and impala
    below.
  behaviour: >-
    Nearly evergreen, with small white flowers in early summer. Unusually for a legume, it bears a
    fleshy brown berry instead of a pod.
  habitat: >-
    Deep silt along hot, low-lying rivers, and on termite mounds.
  conservation: >-
    Has a fairly small range, centred on the Limpopo and Zambezi valleys, where floodplains are
    often cleared for crops.
  fieldNotes: >-
    A massive, gnarled, fluted trunk carries a dense dome with drooping twig ends. Its glossy leaves
    are divided into leaflets, unlike the jackalberry's. The finest grow along the Luvuvhu at Pafuri
    and beside the Shingwedzi River.

- id: common-coral-tree
  commonName: Common Coral Tree
  scientificName: Erythrina lysistemon
  afrikaansName: Gewone koraalboom
  otherNames: [Lucky Bean Tree, Sacred Coral Tree]
  category: plant
  family: Fabaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [red, green, grey, orange]
  habitats: [rocky, woodland, camp]
  similarSpecies: [weeping-boer-bean, lucky-bean-creeper]
  warning: >-
    The bright red seeds contain poisonous alkaloids. Do not let children collect them or put them
    in their mouths.
  feeding: >-
    Sunbirds, bulbuls and orioles drink the nectar, vervets eat the buds, and brown-headed parrots
    open the pods.
  behaviour: >-
    Flowers on bare branches from June to October. Black, beaded pods later split to show shiny red
    seeds.
  habitat: >-
    Koppies and wooded slopes with relatively high rainfall.
  conservation: >-
    Localised in the park but secure, rooting easily even from broken branches.
  fieldNotes: >-
    Tight heads of long, scarlet flowers on a leafless, prickly tree are visible from far off. In
    summer, three broad, pointed leaflets distinguish it from weeping boer-bean. Look on the granite
    outcrops near Pretoriuskop and in camp gardens.

- id: cork-bush
  commonName: Cork Bush
  scientificName: Mundulea sericea
  afrikaansName: Kurkbos
  otherNames: [Silver Bush]
  category: plant
  family: Fabaceae
  sizeClass: m
  otherSizeClass: s
  colours: [green, grey, purple]
  habitats: [woodland, rocky]
  similarSpecies: [tree-wisteria, violet-tree]
  warning: >-
    The bark, roots and seeds contain rotenone-type poisons and are harmful if swallowed.
  feeding: >-
    Elephant, giraffe and impala browse the foliage without apparent harm, and sunbirds probe the
    flowers.
  behaviour: >-
    Slow-growing, with clusters of mauve to violet pea flowers from October to February, then
    velvety, golden-brown pods.
  habitat: >-
    Sandy ridges and rocky hillsides in open woodland.
  conservation: >-
    Its thick bark insulates it from grass fires, so it persists in frequently burnt veld.
  fieldNotes: >-
    A neat little tree with silvery, silky leaflets and pale, deeply furrowed, corky bark. Tree
    wisteria is taller and glossier, with hanging flowers. It is scattered across the western
    granite country and the Lebombo ridges, showing best in early summer.

- id: hairy-caterpillar-pod
  commonName: Hairy Caterpillar-pod
  scientificName: Ormocarpum trichocarpum
  afrikaansName: Rusperboontjie
  otherNames: [Caterpillar Bush]
  category: plant
  family: Fabaceae
  sizeClass: m
  otherSizeClass: s
  colours: [green, purple, blue, brown]
  habitats: [woodland, thicket, rocky]
  similarSpecies: [zebrawood, sickle-bush]
  feeding: >-
    Giraffe, kudu and impala like it so much that many bushes are clipped into stiff, stubby shapes.
  behaviour: >-
    Veined, mauve-blue pea flowers open in spring and early summer. The petals soon drop, and the
    pods ripen without splitting.
  habitat: >-
    Stony bushveld and clay flats, often in small groups.
  conservation: >-
    Tolerates constant browsing and is of no conservation concern.
  fieldNotes: >-
    The short pod, covered in stiff golden-brown bristles, looks just like a hairy caterpillar.
    Grey-green leaves grow in tufts on stubby side shoots, with leaflets much smaller than
    zebrawood's. Scan low roadside bushes in the south and centre in late summer.

- id: sand-camwood
  commonName: Sand Camwood
  scientificName: Baphia massaiensis
  afrikaansName: Sandkamhout
  otherNames: [Jasmine Pea]
  scientificSynonyms: [Baphia obovata]
  category: plant
  family: Fabaceae
  sizeClass: m
  otherSizeClass: s
  colours: [green, white, yellow]
  habitats: [thicket, woodland]
  similarSpecies: [white-berry-bush, small-copalwood]
  feeding: >-
    Browsing antelope and elephants take the leaves and shoots, and bees work the scented flowers.
  behaviour: >-
    Blooms from spring into summer. Its narrow, woody, red-brown pods spring apart when they dry.
  habitat: >-
    Deep, loose sand, where it can form dense scrub.
  conservation: >-
    Very localised in South Africa, although abundant on Kalahari sands further north.
  fieldNotes: >-
    A shrub with sprays of white or pinkish pea flowers, each marked with a yellow spot. Unlike
    nearly all its relatives it has simple, undivided leaves, broadest near the tip. It typifies the
    Nwambiya sandveld in the far north-east, mostly beyond the tourist roads.

- id: wing-pod
  commonName: Wing Pod
  scientificName: Xeroderris stuhlmannii
  afrikaansName: Vlerkboon
  otherNames: [Wing Bean]
  scientificSynonyms: [Ostryoderris stuhlmannii, Aganope stuhlmannii]
  category: plant
  family: Fabaceae
  sizeClass: l
  otherSizeClass: xl
  colours: [green, grey, tan]
  habitats: [woodland, rocky]
  similarSpecies: [marula, apple-leaf, kiaat]
  warning: >-
    The seeds are reported to be poisonous. Keep fallen pods away from children.
  feeding: >-
    Elephants and antelope browse the foliage, and bees pollinate the spring blossom. The seeds are
    reported to be poisonous.
  behaviour: >-
    Sprays of greenish-white pea flowers come with the new leaves, from about September to December.
  habitat: >-
    Hot, low woodland on well-drained sand or stony ground.
  conservation: >-
    A tropical species that is rare in South Africa, where it reaches its southern limit.
  fieldNotes: >-
    Large leaves with lopsided leaflets bunch at the ends of thick twigs, rather like a marula's,
    but the fruit is a flat pod rimmed by a narrow wing. Damaged bark bleeds red. Search the
    sandveld between Punda Maria and Pafuri.
