- id: leadwood
  commonName: Leadwood
  scientificName: Combretum imberbe
  afrikaansName: Hardekool
  category: plant
  family: Combretaceae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [grey, green, white, yellow, brown]
  habitats: [woodland, grassland, riverine, mopane, camp]
  similarSpecies: [apple-leaf, knob-thorn, russet-bushwillow]
  feeding: >-
    Giraffe, elephant, kudu and impala eat the leaves; hornbills and barbets nest in the hollows.
  behaviour: >-
    Grows very slowly and can live for over a thousand years. Yellowish summer flowers produce
    small, pale, four-winged fruits.
  habitat: >-
    Clay plains and the banks of rivers and seasonal streams.
  conservation: >-
    Protected by law, because its dense, long-burning wood is in demand as fuel.
  fieldNotes: >-
    A towering tree with pale grey bark cracked into small rectangular blocks, and a thin,
    grey-green crown of little leaves. Knob thorn is darker and furrowed. Dead leadwoods stand for
    decades as perches for eagles and vultures, especially on the plains around Satara.

- id: red-bushwillow
  commonName: Red Bushwillow
  scientificName: Combretum apiculatum
  afrikaansName: Rooiboswilg
  otherNames: [Rooibos]
  category: plant
  family: Combretaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [green, brown, red, yellow, grey]
  habitats: [woodland, rocky, mopane, thicket, grassland]
  similarSpecies: [russet-bushwillow, variable-bushwillow, large-fruited-bushwillow]
  feeding: >-
    Kudu, giraffe, eland and elephant browse it, and brown-headed parrots cut the seeds from the
    fruit. The seeds are poisonous to livestock.
  behaviour: >-
    Creamy yellow spikes open with the sticky new leaves in spring. The four-winged fruits ripen
    reddish brown in autumn.
  habitat: >-
    Shallow, gravelly soil on granite crests and rhyolite ridges.
  conservation: >-
    Second only to mopane in abundance, and quick to coppice after damage.
  fieldNotes: >-
    A small, crooked, often many-stemmed tree whose shiny, yellow-green leaves end in a sharply
    twisted tip. Russet bushwillow has smaller, duller leaves and grows lower on the slope. It
    covers ridge after ridge in the western half of the park.

- id: russet-bushwillow
  commonName: Russet Bushwillow
  scientificName: Combretum hereroense
  afrikaansName: Kierieklapper
  otherNames: [Mouse-eared Combretum]
  category: plant
  family: Combretaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [green, brown, red, orange, white]
  habitats: [woodland, thicket, riverine, mopane, grassland]
  similarSpecies: [red-bushwillow, leadwood]
  feeding: >-
    Its foliage feeds kudu, giraffe, impala and steenbok, which also pick up the fallen leaves in
    winter.
  behaviour: >-
    Short, cream spikes appear from August to November, often before the leaves; fruit persists from
    midsummer into winter.
  habitat: >-
    Lower slopes, pan margins and stream sides, generally on clay or stony soil.
  conservation: >-
    Widespread and secure, though its tough stems are cut for tool handles outside reserves.
  fieldNotes: >-
    Masses of small, coppery, four-winged fruits give the whole tree a rusty glow. The little
    rounded leaves are brown and velvety below, lacking red bushwillow's twisted point. Expect it
    wherever a road drops into a shallow valley.

- id: large-fruited-bushwillow
  commonName: Large-fruited Bushwillow
  scientificName: Combretum zeyheri
  afrikaansName: Raasblaar
  otherNames: [Zeyher's Bushwillow]
  category: plant
  family: Combretaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [green, brown, yellow, tan]
  habitats: [woodland, rocky]
  similarSpecies: [red-bushwillow, variable-bushwillow, velvet-bushwillow]
  feeding: >-
    Giraffe and elephant take the leaves, and baboons and hornbills break into the fruit for its
    seed.
  behaviour: >-
    Yellow-green flower spikes with orange anthers open from September to November. Dry fruits and
    leaves rattle in the winter wind.
  habitat: >-
    Deep, sandy soil on the crests of granite ridges.
  conservation: >-
    Faces no particular threat, thriving on ground too poor for most trees.
  fieldNotes: >-
    Its four-winged fruits are the biggest of any bushwillow here, nearly the size of a tennis ball,
    ripening from green to straw brown. The large, dull leaves hang on drooping branches. Common
    between Skukuza and Pretoriuskop, often beside the smaller-fruited red bushwillow.

- id: variable-bushwillow
  commonName: Variable Bushwillow
  scientificName: Combretum collinum
  otherNames: [Weeping Bushwillow, Bicoloured Bushwillow]
  category: plant
  family: Combretaceae
  iucn: LC
  sizeClass: l
  colours: [green, grey, brown, white]
  habitats: [woodland, rocky]
  similarSpecies: [red-bushwillow, large-fruited-bushwillow, velvet-bushwillow]
  feeding: >-
    Elephants eat its bark and branches, while kudu and giraffe browse it only moderately.
  behaviour: >-
    Semi-deciduous, with sweetly scented cream spikes from August to October as the old leaves fall.
  habitat: >-
    Sandy, well-drained uplands in the moister parts of the park.
  conservation: >-
    Several subspecies are spread across Africa, and the species as a whole is secure.
  fieldNotes: >-
    Leaves are dark above and silvery beneath, on gently drooping branches. The rusty to
    chocolate-brown fruits have a metallic glint and fall between those of red and large-fruited
    bushwillows in size. Most numerous around Pretoriuskop and in the northern sandveld.

- id: velvet-bushwillow
  commonName: Velvet Bushwillow
  scientificName: Combretum molle
  afrikaansName: Fluweelboswilg
  otherNames: [Velvet-leaved Combretum]
  category: plant
  family: Combretaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [green, yellow, brown, grey]
  habitats: [rocky]
  similarSpecies: [red-bushwillow, variable-bushwillow]
  feeding: >-
    Antelope browse the foliage, which is also food for caterpillars of the guineafowl butterfly.
  behaviour: >-
    Greenish-yellow spikes attract swarms of insects in early spring. The leaves turn bronze or
    purplish before they drop.
  habitat: >-
    Rocky hillsides and koppies in higher-rainfall bushveld.
  conservation: >-
    Local in Kruger for lack of suitable hills, but ranges safely as far as Arabia.
  fieldNotes: >-
    Soft, furry leaves with a quilted network of sunken veins set it apart from the glossy red
    bushwillow. The dark bark breaks into small blocks, and the four-winged fruits are yellow-green
    flushed with red. Try the slopes around Berg-en-Dal and Pretoriuskop.

- id: river-bushwillow
  commonName: River Bushwillow
  scientificName: Combretum erythrophyllum
  afrikaansName: Riviervaderlandswilg
  otherNames: [River Combretum]
  category: plant
  family: Combretaceae
  iucn: LC
  sizeClass: l
  colours: [green, yellow, red, tan, grey]
  habitats: [riverine, water]
  similarSpecies: [matumi, water-elder]
  feeding: >-
    Giraffe and elephant browse it, and birds probe the fruits for the wasp grubs inside. The fruits
    are reputed to be poisonous.
  behaviour: >-
    Fast-growing. Spring leaves may emerge almost white, accompanied by rounded, cream flower heads;
    autumn foliage turns yellow and red.
  habitat: >-
    Sandy banks and islands of the larger rivers.
  conservation: >-
    Big floods uproot many, but seedlings soon colonise the fresh sandbanks.
  fieldNotes: >-
    Several leaning trunks with smooth, mottled cream and grey bark spread out over the bank. Small,
    straw-coloured, four-winged fruits separate it from matumi and other waterside trees. Look from
    bridges over the Sabie and Crocodile rivers, especially in early winter.

- id: flame-creeper
  commonName: Flame Creeper
  scientificName: Combretum microphyllum
  afrikaansName: Vlamklimop
  otherNames: [Burning Bush, Flame Climbing Bushwillow]
  scientificSynonyms: [Combretum paniculatum subsp. microphyllum]
  category: plant
  family: Combretaceae
  sizeClass: l
  otherSizeClass: m
  colours: [red, green]
  habitats: [riverine, thicket, camp]
  similarSpecies: [knobbly-creeper, pride-of-de-kaap, weeping-boer-bean]
  feeding: >-
    Sunbirds and butterflies swarm to the nectar, and bushbuck and kudu browse the trailing shoots.
  behaviour: >-
    Climbs high into riverside trees, flowering for about three weeks between August and November.
    Its four-winged fruits start pink and dry pale.
  habitat: >-
    River fringes and the thickets just behind them.
  conservation: >-
    Not threatened, but dependent on a belt of riverine trees for support.
  fieldNotes: >-
    Long, leafless sprays of crimson, brush-like flowers make the supporting tree appear to be on
    fire. Knobbly creeper has much paler blooms. Unremarkable for the rest of the year, it is a
    spring highlight along the Sabie, Letaba and Luvuvhu rivers.

- id: knobbly-creeper
  commonName: Knobbly Creeper
  scientificName: Combretum mossambicense
  afrikaansName: Knoppiesklimop
  otherNames: [Knobbly Climbing Bushwillow, Shaving-brush Combretum]
  category: plant
  family: Combretaceae
  sizeClass: m
  otherSizeClass: s
  colours: [white, pink, green]
  habitats: [riverine, thicket, woodland, mopane]
  similarSpecies: [flame-creeper, woolly-caper-bush]
  feeding: >-
    Kudu, impala and elephant eat the leaves, and the early flowers supply bees and sunbirds.
  behaviour: >-
    Blooms on bare stems from August to November. Old leaf stalks harden into blunt spurs that help
    it to scramble.
  habitat: >-
    Hot, low bush near rivers, and on termite mounds and koppies.
  conservation: >-
    Withstands heavy browsing, surviving as a free-standing shrub where supporting trees have gone.
  fieldNotes: >-
    Pinkish-white flowers like shaving brushes, tipped with orange-red anthers, line its arching
    branches. The fruits usually have five wings, where flame creeper and other bushwillows have
    four. It is common on river roads around Letaba and Shingwedzi.

- id: silver-cluster-leaf
  commonName: Silver Cluster-leaf
  scientificName: Terminalia sericea
  afrikaansName: Vaalboom
  otherNames: [Silver Terminalia]
  category: plant
  family: Combretaceae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [grey, green, white, pink, red, brown]
  habitats: [woodland, grassland, thicket]
  similarSpecies: [lebombo-cluster-leaf, purple-pod-cluster-leaf]
  feeding: >-
    Poor browse, though elephant and giraffe turn to it in the dry months.
  behaviour: >-
    Small, strong-smelling cream flowers in early summer are followed by flat, pink, two-winged
    fruits.
  habitat: >-
    Deep sand, especially along the seep lines where water surfaces on granite slopes.
  conservation: >-
    A vigorous pioneer that forms dense stands on disturbed sandy ground.
  fieldNotes: >-
    Silky hairs make the narrow, clustered leaves shine silver, and the branches spread in level
    tiers, often swollen with round galls. Lebombo cluster-leaf is greener and broader-leaved. It
    dominates around Pretoriuskop, and elsewhere draws a pale contour line along the hillsides.

- id: purple-pod-cluster-leaf
  commonName: Purple-pod Cluster-leaf
  scientificName: Terminalia prunioides
  afrikaansName: Sterkbos
  otherNames: [Lowveld Cluster-leaf, Purple-pod Terminalia]
  category: plant
  family: Combretaceae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [green, purple, red, grey, pink]
  habitats: [woodland, mopane, rocky, thicket]
  similarSpecies: [silver-cluster-leaf, russet-bushwillow]
  feeding: >-
    Giraffe, kudu and elephant browse the twigs, and parrots extract the seeds.
  behaviour: >-
    Slender spikes of cream, rank-smelling flowers follow the rains. The fruit colours from
    midsummer and hangs on into winter.
  habitat: >-
    Arid, stony slopes and brackish flats, often mixed with mopane.
  conservation: >-
    Copes with drought and thin soil, and is under no pressure in the park.
  fieldNotes: >-
    Plum-red, flat, two-winged fruits stand out against small, dark leaves on a tangled, spiky tree.
    Russet bushwillow can look similar from afar, but its fruits are brown and four-winged. It is
    characteristic of the rugged veld around Olifants camp.

- id: lebombo-cluster-leaf
  commonName: Lebombo Cluster-leaf
  scientificName: Terminalia phanerophlebia
  afrikaansName: Lebombotrosblaar
  otherNames: [Lebombo Terminalia]
  category: plant
  family: Combretaceae
  sizeClass: m
  colours: [green, yellow, pink, white]
  habitats: [rocky, riverine]
  similarSpecies: [silver-cluster-leaf, purple-pod-cluster-leaf]
  feeding: >-
    Flies and other insects visit the pungent flowers; its use by browsing mammals is poorly
    recorded.
  behaviour: >-
    White spikes appear from October to February. In autumn the leaves take on soft pinks and
    yellows as the fruit ripens.
  habitat: >-
    Stony hillsides and rocky watercourses.
  conservation: >-
    Found only in a small part of south-eastern Africa, but listed nationally as Least Concern.
  fieldNotes: >-
    A small tree with tiered branches and clusters of broad leaves whose veins stand out boldly
    underneath. It lacks the silky sheen of silver cluster-leaf. Look for it in the Lebombo range
    and among the hills of the south-west.
