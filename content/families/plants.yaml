- name: Acanthaceae
  commonName: Acanthus family
  notes: >-
    Herbs and small shrubs with opposite leaves and two-lipped flowers that often peep from leafy
    bracts. Their capsules snap open to fling out the seeds. Many grow in light shade and are
    important food for butterflies and browsing antelope.

- name: Amaranthaceae
  commonName: Amaranth family
  notes: >-
    Mostly weedy herbs whose tiny, chaffy flowers are packed into spikes that keep their shape when
    dry. Several make burs that travel on fur, and they are among the first plants to cover trampled
    ground.

- name: Amaryllidaceae
  commonName: Amaryllis family
  notes: >-
    Bulbs that wait out the dry season underground, then raise a head of showy flowers on a leafless
    stalk, often around the first rains. Most contain poisonous alkaloids, so grazers leave them
    standing.

- name: Anacardiaceae
  commonName: Mango family
  notes: >-
    Resinous trees and shrubs, including the marula, with small flowers and fleshy, single-stoned
    fruit. Male and female flowers usually grow on separate trees, which is why only some
    individuals ever bear a crop.

- name: Apocynaceae
  commonName: Oleander family
  notes: >-
    A varied group of trees, climbers and succulents with milky or clear sap that is often very
    poisonous. The five petals are typically twisted in bud, and many species bear their fruits in
    pairs.

- name: Arecaceae
  commonName: Palms
  notes: >-
    Palms carry a crown of large fan-shaped or feather-shaped fronds on a fibrous stem with a single
    growing point. Those in Kruger have separate male and female plants and usually mark water near
    the surface.

- name: Asparagaceae
  commonName: Asparagus family
  notes: >-
    Perennials that grow from bulbs, tubers or creeping rootstocks, with small, six-parted flowers.
    The family takes in thorny wild asparagus, many spring bulbs and the stiff, fibrous-leaved
    sansevierias of dry shade.

- name: Asphodelaceae
  commonName: Aloe family
  notes: >-
    Aloes store water in rosettes of thick, usually toothed leaves. Most send up tubular red, orange
    or yellow flowers in winter, supplying nectar to sunbirds, bees and baboons when little else is
    in bloom.

- name: Bignoniaceae
  commonName: Jacaranda family
  notes: >-
    Trees, shrubs and climbers with large trumpet-shaped flowers and, usually, divided leaves. Most
    release papery winged seeds from pod-like capsules; the sausage tree, with its heavy closed
    fruit, is a striking exception.

- name: Burseraceae
  commonName: Myrrh family
  notes: >-
    Represented here by the corkwoods, soft-wooded trees of hot, dry places with scented resin and
    often peeling bark. They stand leafless for much of the year, when green tissue under the bark
    continues to photosynthesise.

- name: Canellaceae
  commonName: Wild cinnamon family
  notes: >-
    A small family of aromatic evergreen trees from Africa, Madagascar and the American tropics,
    with glossy, gland-dotted leaves and pungent bark. The threatened pepper-bark tree is its only
    South African member.

- name: Cannabaceae
  commonName: Hemp family
  notes: >-
    Wind-pollinated plants with small, greenish flowers. The African trees in the group, once
    classed with the elms, have lopsided leaves with three veins from the base, and little berries
    that birds disperse.

- name: Capparaceae
  commonName: Caper family
  notes: >-
    Tough, mostly evergreen trees and scramblers whose flowers are tufts of long stamens, with the
    fruit held out on its own stalk. They are prime dry-season browse, and the food plants of many
    white butterflies.

- name: Celastraceae
  commonName: Spike-thorn family
  notes: >-
    Shrubs and trees with simple, leathery leaves, often clustered on short shoots, and small, pale
    flowers with a nectar disc. Spike-thorns are armed and bear splitting capsules, while saffrons
    are thornless and have fleshy fruit.

- name: Chrysobalanaceae
  commonName: Coco plum family
  notes: >-
    Tropical trees and shrubs with simple, leathery leaves and plum-like fruit. Their wood contains
    grains of silica that quickly blunt saws. The mobola plum is the member that visitors to Kruger
    may meet.

- name: Clusiaceae
  commonName: Mangosteen family
  notes: >-
    Mainly tropical evergreens with thick leaves in pairs or whorls, and a sticky yellow sap that
    shows at any wound. Their fleshy fruits are dispersed by monkeys and birds, here mostly along
    rivers.

- name: Colchicaceae
  commonName: Flame lily family
  notes: >-
    Lily-like herbs that sprout each season from an underground corm or tuber and vanish again in
    the dry months. Many contain colchicine, which makes even the most beautiful of them dangerously
    poisonous.

- name: Combretaceae
  commonName: Bushwillow family
  notes: >-
    One of the dominant tree families of the park, best recognised by its dry, winged fruit.
    Bushwillows and the leadwood usually have four wings; cluster-leafs have a flat, two-winged
    fruit and leaves bunched at the twig tips.

- name: Ebenaceae
  commonName: Ebony family
  notes: >-
    Hard-wooded trees and shrubs with simple, smooth-edged, leathery leaves and the sexes on
    separate plants. The jackalberry and the guarris hold their foliage through most of winter, and
    their berries feed many birds and mammals.

- name: Euphorbiaceae
  commonName: Spurge family
  notes: >-
    Ranges from leafy trees such as tamboti to succulents that resemble American cacti. Most have
    three-lobed fruits. Many contain a milky latex that burns skin and eyes, so never break a twig
    or use the wood for a fire.

- name: Fabaceae
  commonName: Pea family
  notes: >-
    The pod-bearers are the park's largest family of trees, including the acacias, mopane and
    apple-leaf. Nearly all have divided leaves. Many house nitrogen-fixing bacteria in their roots,
    and their protein-rich foliage and pods sustain browsers.

- name: Kirkiaceae
  commonName: White seringa family
  notes: >-
    A very small family confined to Africa and Madagascar. Its trees favour rocky hills, carry
    feathery leaves at the branch ends and colour brilliantly in autumn. The dry fruits of local
    species split into four parts.

- name: Lamiaceae
  commonName: Mint family
  notes: >-
    Square stems, opposite leaves and two-lipped flowers mark this family, and most members smell
    strongly when bruised. Bees pollinate the majority, but those with long orange tubes are built
    for sunbirds.

- name: Loganiaceae
  commonName: Monkey orange family
  notes: >-
    Trees and shrubs with opposite leaves that show three or five veins from the base. Monkey
    oranges bear large, hard-shelled fruit opened by baboons and elephants. The seeds of some
    relatives contain strychnine.

- name: Malvaceae
  commonName: Mallow family
  notes: >-
    A broad family that now unites hibiscus and cotton with the baobab, star-chestnuts, wild pears
    and raisin bushes. They share fibrous bark, star-shaped hairs and flowers that usually have a
    prominent bunch or column of stamens.

- name: Meliaceae
  commonName: Mahogany family
  notes: >-
    Large shade and timber trees with leaves divided into paired leaflets, and small flowers whose
    stamens are more or less joined in a tube. Seeds are either winged for the wind or brightly
    packaged for birds.

- name: Moraceae
  commonName: Fig family
  notes: >-
    Figs have milky sap and hide their flowers inside the fruit, where tiny specialised wasps
    pollinate them. Because different trees crop at different times, they feed birds, bats and
    monkeys all year round.

- name: Myrtaceae
  commonName: Myrtle family
  notes: >-
    Evergreen relatives of the gum trees and guava, with opposite leaves dotted with aromatic oil
    glands. Their flowers are puffs of stamens, rich in nectar. In the Lowveld most grow close to
    water.

- name: Nymphaeaceae
  commonName: Water lilies
  notes: >-
    An ancient family of aquatic plants rooted in mud, with floating leaves on long, air-filled
    stalks. The many-petalled flowers open and close at set times of day, and the fruit ripens under
    water.

- name: Olacaceae
  commonName: Sourplum family
  notes: >-
    Tropical shrubs and small trees, many of which draw part of their water and nutrients from the
    roots of their neighbours. The local sourplums are spiny, with small, hairy-throated flowers and
    bright, single-stoned fruit.

- name: Oleaceae
  commonName: Olive family
  notes: >-
    Trees, shrubs and climbers, including the olives and jasmines, with opposite leaves and small,
    often fragrant flowers that usually have only two stamens. Olives and jasmines bear fleshy
    fruits that birds spread; others have dry capsules or winged fruits.

- name: Orchidaceae
  commonName: Orchids
  notes: >-
    One of the largest plant families, with intricate flowers and dust-like seeds that need a fungus
    to germinate. Few tolerate the dry Lowveld; those that perch on trees use them only for support.

- name: Pedaliaceae
  commonName: Sesame family
  notes: >-
    Herbs of sandy ground with foxglove-like flowers and hairs that turn slimy when wet. Many have
    horned, spiked or hooked fruits, shaped to catch on the feet of passing animals.

- name: Phyllanthaceae
  commonName: Potato bush family
  notes: >-
    Shrubs and small trees once included among the spurges, but without their milky latex. The
    flowers are minute and of one sex, the leaves simple, and the plentiful small berries attract
    many birds.

- name: Picrodendraceae
  commonName: Lebombo ironwood family
  notes: >-
    A small, mainly southern-hemisphere family split from the spurges and lacking milky sap. Its
    members have inconspicuous flowers and often very hard wood. In Kruger it is represented by
    dense stands of Lebombo ironwood.

- name: Poaceae
  commonName: Grasses
  notes: >-
    Grasses feed the great herds and fuel the fires that keep savanna open. They grow from the base,
    so recover quickly from both. Sweet grasses on clay stay nutritious in winter, while sour
    grasses on rain-leached sand do not.

- name: Polygalaceae
  commonName: Milkwort family
  notes: >-
    Mostly herbs and shrubs, with pink or purple flowers that mimic the shape of a pea flower, using
    two enlarged sepals as wings. The violet tree is one of the few African members to reach tree
    size.

- name: Rhamnaceae
  commonName: Buffalo thorn family
  notes: >-
    Trees and shrubs with glossy, boldly veined, simple leaves and small, greenish flowers that
    offer nectar on an open disc. Some are fiercely thorny. Their stone fruits are a staple for
    birds, monkeys and baboons.

- name: Rubiaceae
  commonName: Coffee family
  notes: >-
    A huge family recognised by smooth-edged leaves in pairs or whorls, with a small scale on the
    twig between their stalks. Local members range from the stiff little bushveld gardenia to the
    towering riverside matumi.

- name: Salvadoraceae
  commonName: Mustard tree family
  notes: >-
    A small family of shrubs and trees from hot, dry parts of Africa and Asia. Their paired, rather
    fleshy leaves stay green on salty soils that defeat most plants, providing valuable browse in
    drought.

- name: Sapindaceae
  commonName: Litchi family
  notes: >-
    Trees and climbers with small flowers and seeds that are often wrapped in a juicy, coloured coat
    to attract birds and monkeys. Most have divided leaves, which makes the simple-leaved jacket
    plum unusual.

- name: Sapotaceae
  commonName: Milkwood family
  notes: >-
    Slow-growing, mostly evergreen trees with milky latex, leathery leaves and, often, rusty hairs
    on the new shoots. Their fleshy berries hold shiny brown seeds and are much sought after by
    monkeys and fruit-eating birds.

- name: Scrophulariaceae
  commonName: Figwort family
  notes: >-
    Herbs and small shrubs with tubular, slightly two-lipped flowers, especially diverse in southern
    Africa. Bushveld species tend to be low and woody at the base, flowering quickly on bare ground
    after rain.

- name: Stilbaceae
  commonName: Wild elder family
  notes: >-
    A small, mainly African family that includes Cape shrubs and the wild elders. The latter are
    evergreen trees of forests and river banks, with paired or whorled leaves and clusters of tiny
    white flowers.

- name: Typhaceae
  commonName: Bulrushes
  notes: >-
    Tall marsh plants with spongy, strap-shaped leaves and creeping rootstocks. Thousands of minute,
    wind-pollinated flowers form each spike, male above and female below. Their beds shelter frogs,
    crakes and nesting weavers.

- name: Velloziaceae
  commonName: Black-stick lily family
  notes: >-
    Plants of bare rock, mainly in Africa, Madagascar and South America, with stems sheathed in old,
    fire-resistant leaf bases. Many are resurrection plants, whose leaves can dry out completely and
    turn green again after rain.

- name: Verbenaceae
  commonName: Verbena family
  notes: >-
    Herbs and shrubs with squarish stems, opposite, often aromatic leaves and heads of small tubular
    flowers that attract butterflies. Several modest species are native, but the best known here is
    the invasive, poisonous lantana.

- name: Vitaceae
  commonName: Grape family
  notes: >-
    Climbers that grip with tendrils set opposite their leaves, and bear small, greenish flowers
    followed by berries. In dry bushveld several have become succulent, storing water in thick stems
    or underground tubers.

- name: Zygophyllaceae
  commonName: Caltrop family
  notes: >-
    Drought-adapted plants whose leaves are divided into paired leaflets. The two in this guide
    could hardly look less alike: a ground-hugging annual with spiny fruit, and the tall, fluted
    torchwood tree.
