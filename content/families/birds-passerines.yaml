- name: Acrocephalidae
  commonName: Reed and tree warblers
  notes: >-
    Plain, rather long-billed warblers with sloping foreheads and vigorous, chattering songs. Many
    live in reeds, but the two in this guide are tree-dwellers from Eurasia that spend the summer in
    thornveld, where voice is the best way to find them.

- name: Alaudidae
  commonName: Larks
  notes: >-
    Streaky brown ground birds that walk rather than hop, and often match the colour of the local
    soil. They are hard to separate by plumage, but each has a distinctive song, delivered from a
    perch or in a display flight.

- name: Buphagidae
  commonName: Oxpeckers
  notes: >-
    Two African species, related to starlings, that spend their days riding on large mammals. They
    remove ticks and warn their hosts of danger, but also keep wounds open to feed on blood, so the
    partnership is not entirely even.

- name: Campephagidae
  commonName: Cuckooshrikes
  notes: >-
    Quiet birds of the tree canopy, related to neither cuckoos nor shrikes. They search foliage for
    caterpillars and build small, lichen-covered nests. In some African species the male and female
    look like entirely different birds.

- name: Cisticolidae
  commonName: Cisticolas, prinias and apalises
  notes: >-
    Small, active, mostly African warblers of grass and bush. The cisticolas are so alike that many
    are named after their calls. Several members of the family stitch leaves or grass blades
    together with spider silk to hide their nests.

- name: Corvidae
  commonName: Crows and ravens
  notes: >-
    The largest songbirds, known for their intelligence, long memories and readiness to eat almost
    anything. Pairs usually stay together for life. They are surprisingly scarce deep inside Kruger,
    being more at home near settlements or mountains.

- name: Dicruridae
  commonName: Drongos
  notes: >-
    Glossy black, upright birds that hunt insects from exposed perches, most of them with forked
    tails. They are accomplished mimics and fearless in mobbing predators, and other species often
    feed more boldly when a drongo is keeping watch.

- name: Emberizidae
  commonName: Buntings
  notes: >-
    Ground-feeding seed-eaters with small conical bills and, in most African species, boldly striped
    heads. They live in pairs or small groups, build open cup nests low down, and repeat short,
    simple songs from a rock or branch.

- name: Estrildidae
  commonName: Waxbills, firefinches and mannikins
  notes: >-
    Tiny, often colourful finches that live on grass seeds and need to drink frequently. They build
    ball-shaped grass nests, and their chicks have patterned mouths. Waiting quietly at a puddle or
    birdbath is the best way to see them.

- name: Fringillidae
  commonName: Canaries and finches
  notes: >-
    Seed-eaters with stout bills, notched tails and a bouncing flight, including some of the most
    admired songsters. Unlike weavers and waxbills they build open, cup-shaped nests, and they feed
    their chicks largely on regurgitated seeds.

- name: Hirundinidae
  commonName: Swallows and martins
  notes: >-
    Streamlined songbirds that catch insects in flight. They have more flexible wingbeats than
    swifts, and perch readily. Most of those in Kruger build with mud pellets, often under bridges
    and eaves, while some martins tunnel into banks.

- name: Laniidae
  commonName: True shrikes
  notes: >-
    Predatory songbirds with hooked bills, which watch from prominent perches and drop on insects
    and small vertebrates. Some store prey on thorns. Kruger has both sociable resident species and
    solitary migrants that come from Eurasia for the summer.

- name: Leiothrichidae
  commonName: Babblers and laughingthrushes
  notes: >-
    Noisy, strong-legged, short-winged birds of Africa and Asia that forage on or near the ground.
    The African babblers live in permanent groups, whose members defend a territory together, take
    turns as lookouts and help to rear the young.

- name: Macrosphenidae
  commonName: Crombecs and African warblers
  notes: >-
    A small, varied family of insect-eaters found only in Africa, recognised as a group through
    genetic studies. The crombecs are its most familiar members, almost tailless little birds that
    clamber over twigs and bark in pairs.

- name: Malaconotidae
  commonName: Bushshrikes, boubous and tchagras
  notes: >-
    An African family of hook-billed hunters that search for prey within foliage instead of from
    open perches. Many are brilliantly coloured yet hard to see. Their whistles and closely timed
    duets are among the most characteristic bushveld sounds.

- name: Monarchidae
  commonName: Monarchs and paradise flycatchers
  notes: >-
    Lively insect-eaters of the Old World tropics, with broad, bristle-fringed bills and often
    crests or long tails. They are closer to crows and shrikes than to other flycatchers, and build
    neat little cups bound with cobweb.

- name: Motacillidae
  commonName: Wagtails, pipits and longclaws
  notes: >-
    Slim, long-legged birds that walk or run after insects on the ground, many of them bobbing their
    tails. Wagtails keep near water, while the streaky pipits and the bright-throated longclaws live
    in grassland and open woodland.

- name: Muscicapidae
  commonName: Flycatchers, robins and chats
  notes: >-
    A large family of small, big-eyed insect-eaters whose young are typically spotted. Flycatchers
    hunt from perches, chats favour rocks and open ground, and the robin-chats and scrub robins of
    the thickets include the park's finest singers.

- name: Nectariniidae
  commonName: Sunbirds
  notes: >-
    Small, quick nectar-feeders with curved bills and tubular tongues. Males are usually iridescent
    and females drab. They are unrelated to hummingbirds and normally perch to feed, pollinating
    aloes, mistletoes and many trees as they do so.

- name: Nicatoridae
  commonName: Nicators
  notes: >-
    Three species of secretive African thicket birds with hooked bills, yellow-spotted wings and
    powerful songs. They were long shuffled between the shrikes and the bulbuls, until genetic work
    showed that they form an ancient line of their own.

- name: Oriolidae
  commonName: Orioles
  notes: >-
    Thrush-sized birds of the treetops, mostly yellow and black with reddish bills. Despite their
    colours they are hard to pick out among sunlit leaves, and are usually found by their fluting
    calls. They eat caterpillars, fruit and nectar.

- name: Paridae
  commonName: Tits
  notes: >-
    Small, acrobatic and inquisitive birds that hold food under a foot and hammer it open. They nest
    in holes. In African woodland their rasping calls often form the rallying point for feeding
    parties of many different species.

- name: Passeridae
  commonName: Sparrows
  notes: >-
    Sturdy brown and grey seed-eaters with chirping voices and a fondness for dust baths. Most nest
    in cavities, which they fill with grass and feathers. A few have attached themselves to people,
    while others remain birds of wild woodland.

- name: Phylloscopidae
  commonName: Leaf warblers
  notes: >-
    Tiny, restless, greenish birds that pick insects from foliage, flicking their wings as they go.
    Most breed in Eurasia, and some make journeys that are among the longest undertaken by any bird
    of their size.

- name: Platysteiridae
  commonName: Batises and wattle-eyes
  notes: >-
    Small, big-headed, crisply patterned African insect-eaters, related to the bushshrikes. They
    live in territorial pairs, snap their bills and whirr their wings when excited, and the sexes
    can be told apart by their throat and breast markings.

- name: Ploceidae
  commonName: Weavers, bishops and widowbirds
  notes: >-
    Thick-billed birds famous for the nests that the males knot together from grass or twigs. Many
    breed in colonies and wear bright yellow, red or black only in summer, moulting afterwards into
    a streaky plumage like that of the females.

- name: Pycnonotidae
  commonName: Bulbuls and greenbuls
  notes: >-
    Soft-plumaged, mostly olive or brown birds that eat fruit and insects and spread the seeds of
    many shrubs. Bulbuls are bold and familiar, whereas greenbuls and brownbuls keep to dense cover
    and are best identified by voice and eye colour.

- name: Remizidae
  commonName: Penduline tits
  notes: >-
    Minute birds with needle-pointed bills, which forage acrobatically at the tips of branches. They
    are renowned for hanging nests of plant down and cobweb, worked into a felt so tough that it can
    last for years.

- name: Sturnidae
  commonName: Starlings and mynas
  notes: >-
    Sociable, confident birds that walk with a swagger and eat both fruit and insects. The metallic
    colours of the glossy starlings come from the microscopic structure of their feathers, and so
    shift between green, blue and violet with the light.

- name: Turdidae
  commonName: Thrushes
  notes: >-
    Medium-sized songbirds that feed mainly on the ground, running a few steps and pausing to look
    for worms and insects. They have rich voices and build solid cup nests. Watered camp lawns are
    the easiest places to watch them.

- name: Vangidae
  commonName: Helmetshrikes and vangas
  notes: >-
    A family best known for its many forms in Madagascar, represented here by the helmetshrikes.
    These have stiff, forward-pointing forehead feathers and fleshy eye wattles, and live in groups
    that feed, roost and raise young together.

- name: Viduidae
  commonName: Whydahs and indigobirds
  notes: >-
    Small African finches that lay their eggs in other birds' nests. Whydahs and indigobirds use
    waxbills and their relatives, most keeping to a single host species. Breeding male indigobirds
    are black, while whydahs are boldly patterned, with long tail plumes; in winter all are streaky
    brown.

- name: Zosteropidae
  commonName: White-eyes
  notes: >-
    Small, sociable, yellow-green birds named for the ring of white feathers round each eye.
    Brush-tipped tongues let them take nectar and fruit juice as well as insects. They have
    colonised a remarkable number of islands across the Old World.
