- id: cactus-vine
  commonName: Cactus Vine
  scientificName: Cissus quadrangularis
  otherNames: [Veld Grape, Devil's Backbone, Four-angled Vine]
  scientificSynonyms: [Vitis quadrangularis]
  category: plant
  family: Vitaceae
  sizeClass: m
  otherSizeClass: s
  colours: [green, red]
  habitats: [thicket, woodland, rocky, riverine, mopane]
  similarSpecies: [rubber-euphorbia, giant-carrion-flower]
  feeding: >-
    Birds eat the red berries, and hawkmoth caterpillars feed on the short-lived leaves.
  behaviour: >-
    Climbs by tendrils and roots from fallen pieces. Small clusters of greenish-yellow flowers
    appear with the new leaves from spring. Stored water keeps the stems green through drought.
  habitat: >-
    Dry thickets, brackish flats and rocky bush.
  conservation: >-
    Indigenous and common, although easily mistaken for an invasive cactus.
  fieldNotes: >-
    Fleshy, square, jointed green stems hang over bushes like strings of angular sausages. It has
    tendrils and no spines, which rules out both cacti and euphorbias. Look in thickets near rivers
    in winter, when the supporting trees are bare.

- id: lucky-bean-creeper
  commonName: Lucky Bean Creeper
  scientificName: Abrus precatorius
  otherNames: [Rosary Pea, Crab's Eye, Love Bean, Jequirity]
  category: plant
  family: Fabaceae
  sizeClass: m
  otherSizeClass: s
  colours: [green, red, black, pink, purple]
  habitats: [thicket, riverine, woodland]
  similarSpecies: [common-coral-tree]
  warning: >-
    The seeds contain abrin, a deadly poison: one chewed or broken seed can kill. Do not handle
    them, and get emergency help at once if any are swallowed, as symptoms can take hours or days to
    appear.
  feeding: >-
    Birds occasionally carry off the berry-like seeds, and caterpillars of small blue butterflies
    feed on the plant.
  behaviour: >-
    A slender twiner with pale mauve pea flowers in summer. Clustered pods curl open and display
    their seeds from about June to October.
  habitat: >-
    Thickets and bush along watercourses.
  conservation: >-
    Native and secure here, but an invasive weed in Florida and other warm regions.
  fieldNotes: >-
    Bunches of glossy scarlet seeds, each with one jet-black end, hang from a thin vine with
    feathery leaves. The similar seeds of the coral tree come from beaded pods on a stout tree. Most
    visible in riverside bush during winter.

- id: woolly-caper-bush
  commonName: Woolly Caper Bush
  scientificName: Capparis tomentosa
  afrikaansName: Wollerige kapperbos
  otherNames: [Woolly Caper]
  category: plant
  family: Capparaceae
  sizeClass: m
  colours: [green, white, pink, orange]
  habitats: [riverine, thicket]
  similarSpecies: [bead-bean, river-climbing-thorn, knobbly-creeper]
  warning: >-
    The leaves can kill livestock, and every part should be treated as poisonous to people.
  feeding: >-
    Kudu and bushbuck browse it, monkeys eat the fruit, and white butterflies breed on it in clouds.
  behaviour: >-
    Scrambles high on paired hooks. Scented flowers open from August to November, followed by
    hanging, orange, golf-ball-sized fruits. Without support it grows as a tangled shrub.
  habitat: >-
    Riverine bush and termite mounds.
  conservation: >-
    Common, providing evergreen cover when floodplains are otherwise bare.
  fieldNotes: >-
    Each flower is a large tuft of white or pink stamens, set among velvety, olive-green leaves.
    Bead-bean has similar blooms but is a thornless tree. Mounds of it line the roads along the
    Letaba, Shingwedzi and Luvuvhu rivers.

- id: lantana
  commonName: Lantana
  scientificName: Lantana camara
  otherNames: [Tickberry, Cherry Pie, Common Lantana]
  category: plant
  family: Verbenaceae
  sizeClass: s
  otherSizeClass: m
  colours: [pink, yellow, orange, green, red]
  habitats: [riverine, thicket]
  warning: >-
    All parts should be treated as poisonous. The berries can cause vomiting whether green or ripe,
    and a child's death has been reported. Get medical advice if any are swallowed.
  feeding: >-
    Birds and monkeys eat the ripe berries and spread the seeds; the foliage poisons cattle.
  behaviour: >-
    Flowers for most of the year, the florets changing colour as they age, and regrows vigorously
    when cut.
  habitat: >-
    River banks and disturbed, partly shaded ground.
  conservation: >-
    An invasive alien from tropical America that smothers native plants. Clearing teams remove it,
    but rivers keep bringing seed into the park.
  fieldNotes: >-
    A rambling shrub with prickly, square stems and rough, strong-smelling leaves. Its flat flower
    heads mix pink and yellow, or orange and red, and are showier than those of its native
    relatives. The Sabie and Crocodile rivers are worst affected.

- id: mopane-pomegranate
  commonName: Mopane Pomegranate
  scientificName: Rhigozum zambesiacum
  afrikaansName: Mopaniegranaat
  otherNames: [Scrambled-egg Bush, Zambezi Gold, Mopane Rhigozum]
  category: plant
  family: Bignoniaceae
  sizeClass: m
  otherSizeClass: s
  colours: [yellow, green, grey]
  habitats: [mopane, woodland, thicket, rocky]
  similarSpecies: [sjambok-pod, zebrawood]
  feeding: >-
    Impala and kudu browse the twigs and flowers, and bees arrive as soon as the buds open.
  behaviour: >-
    Bursts into bloom within days of the first good rain, usually between September and November,
    and fades almost as quickly.
  habitat: >-
    Hot, dry bush on brackish flats and stony slopes.
  conservation: >-
    Limited to the north-eastern edge of South Africa, but not threatened.
  fieldNotes: >-
    For most of the year this is a rigid, spiny, grey shrub with tiny divided leaves. Then crinkled
    golden trumpets cover it like scrambled egg; sjambok pod is taller, with separate petals. Look
    on flats near rivers just after spring storms.

- id: violet-tree
  commonName: Violet Tree
  scientificName: Securidaca longepedunculata
  afrikaansName: Krinkhout
  otherNames: [Fibre Tree]
  scientificSynonyms: [Securidaca longipedunculata]
  category: plant
  family: Polygalaceae
  iucn: LC
  sizeClass: m
  colours: [purple, pink, green, grey]
  habitats: [woodland, rocky]
  similarSpecies: [tree-wisteria, cork-bush]
  warning: >-
    The roots and bark are highly poisonous and have caused human deaths. Get emergency help if any
    part is swallowed.
  feeding: >-
    Butterflies, bees and sunbirds visit the flowers, and antelope occasionally browse the leaves.
  behaviour: >-
    Sweetly scented, pink to purple flowers come with the young foliage in late spring and early
    summer. The fruits hang from April to August, then spin away on the wind.
  habitat: >-
    Sandy soil in broad-leaved woodland.
  conservation: >-
    Declining in many areas because its roots are dug up, and very difficult to transplant.
  fieldNotes: >-
    A slim tree with pale grey bark and small, simple leaves, unlike the divided foliage of tree
    wisteria and cork bush. Each fruit has a single hatchet-shaped wing. It is uncommon, with the
    best chances near Punda Maria and Pretoriuskop.
