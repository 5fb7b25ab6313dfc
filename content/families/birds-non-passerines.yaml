- name: Accipitridae
  commonName: Eagles, hawks, kites and vultures
  notes: >-
    Daytime birds of prey with hooked bills and superb eyesight. Most kill with their feet, and
    females are usually larger than males. Kruger is a vital refuge for the big eagles and vultures,
    which have dwindled on surrounding land.

- name: Alcedinidae
  commonName: Kingfishers
  notes: >-
    Big-headed, short-legged birds with dagger bills, which beat their prey against a perch before
    swallowing it. Despite the name, many hunt insects and lizards far from water. All nest in
    holes, either in earth banks or in trees.

- name: Anatidae
  commonName: Ducks and geese
  notes: >-
    Web-footed swimmers whose downy young feed themselves from the first day. Adults shed all their
    flight feathers at once and are grounded for some weeks. African species tend to follow rainfall
    instead of migrating along fixed routes.

- name: Anhingidae
  commonName: Darters
  notes: >-
    Slender diving birds of warm fresh waters, with just one species in Africa. A hinge in the neck
    bones shoots the bill forward like a harpoon, and plumage that soaks up water lets them sink
    without a ripple.

- name: Apodidae
  commonName: Swifts
  notes: >-
    The most aerial of birds, feeding, drinking and gathering nest material in flight. Their tiny
    feet can cling to walls but cannot grip a twig, so a similar bird perched on a branch is a
    swallow or martin.

- name: Ardeidae
  commonName: Herons, egrets and bitterns
  notes: >-
    Long-legged hunters of the shallows that strike with a sudden straightening of the neck. They
    fly with the head drawn back on to the shoulders, unlike ibises, spoonbills and all the local
    storks except the Marabou.

- name: Bucerotidae
  commonName: Hornbills
  notes: >-
    Birds with long, curved bills, often topped by a hollow casque. The nesting female is sealed
    inside a tree cavity behind a wall of mud and droppings, and depends on her mate to pass food
    through a narrow slit.

- name: Bucorvidae
  commonName: Ground hornbills
  notes: >-
    Two species of very large, long-lived, meat-eating hornbills, both confined to African savannas.
    They hunt on foot, have inflatable throat skin and long eyelashes, and unlike other hornbills do
    not seal the female into the nest.

- name: Burhinidae
  commonName: Thick-knees
  notes: >-
    Also called dikkops, these well-camouflaged waders have large yellow eyes for feeding at night.
    The swollen joint that gives them their name is really the ankle. Their eggs are laid on bare
    ground.

- name: Caprimulgidae
  commonName: Nightjars
  notes: >-
    Soft-plumaged night birds that catch insects in a very wide mouth. By day they are almost
    invisible against leaves or bark. The species look much alike in a spotlight and are most safely
    told apart by their songs.

- name: Charadriidae
  commonName: Plovers and lapwings
  notes: >-
    Short-billed waders that hunt by sight, with a characteristic run, pause and peck. The larger,
    noisier kinds are called lapwings. All nest in open scrapes and protect their eggs by
    camouflage, distraction displays or outright attack.

- name: Ciconiidae
  commonName: Storks
  notes: >-
    Tall, heavy-billed birds that soar on thermals, most with the neck outstretched. They have
    little voice and greet their mates by clattering their bills. Several tropical species have
    their main South African foothold in Kruger.

- name: Coliidae
  commonName: Mousebirds
  notes: >-
    Crested, long-tailed birds found only in Africa, named for their fur-like plumage and scurrying
    movements. They can swivel their outer toes forwards or backwards, and typically hang from twigs
    with their feet at shoulder height.

- name: Columbidae
  commonName: Doves and pigeons
  notes: >-
    Plump, small-headed eaters of seeds or fruit. Unlike most birds they can suck up water without
    lifting the head, and both parents feed their chicks on a milky secretion from the crop. Each
    species has its own rhythm of coos.

- name: Coraciidae
  commonName: Rollers
  notes: >-
    Stocky, perch-and-pounce hunters with dazzling blue wings and harsh voices. They are named for
    their rocking, tumbling display flights and nest in tree holes. All five southern African
    species can be found in northern Kruger in summer.

- name: Cuculidae
  commonName: Cuckoos and coucals
  notes: >-
    The cuckoos here lay their eggs in other birds' nests, and most visit only for the summer flush
    of caterpillars. Coucals are heavier, skulking relatives that raise their own young. All have
    two toes pointing forwards and two back.

- name: Falconidae
  commonName: Falcons and kestrels
  notes: >-
    Fast, usually dark-eyed hunters with pointed wings, more closely related to parrots than to
    hawks. They kill with a bite from a notched bill and build no nest, using ledges, holes or the
    old nests of other birds.

- name: Glareolidae
  commonName: Coursers and pratincoles
  notes: >-
    Relatives of the waders that have largely given up wading. Coursers are long-legged runners on
    dry ground, while pratincoles are short-legged and catch insects in flight. Both move about
    widely and lay their eggs on bare earth.

- name: Indicatoridae
  commonName: Honeyguides
  notes: >-
    Drab birds with white outer tail feathers and the rare ability to digest wax. Those in Kruger
    lay in the nests of other species, and their chicks hatch with bill hooks for killing their nest
    mates.

- name: Jacanidae
  commonName: Jacanas
  notes: >-
    Tropical waterbirds whose enormously long toes and claws spread their weight over floating
    leaves. In most species the usual roles are reversed, with females competing for mates and males
    caring for the glossy, scribbled eggs and the chicks.

- name: Laridae
  commonName: Gulls, terns and skimmers
  notes: >-
    Long-winged, web-footed birds, mostly grey, black and white, that are best known from the coast.
    The few that live on fresh water reach Kruger only as wanderers or in small numbers, at large
    dams and on broad rivers.

- name: Lybiidae
  commonName: African barbets
  notes: >-
    Stout, brightly patterned fruit-eaters with bristles around a strong bill. They carve nest holes
    in dead wood and spread the seeds of figs and mistletoes. Their repetitive trills, pops and
    duets carry on through the hottest hours.

- name: Meropidae
  commonName: Bee-eaters
  notes: >-
    Slender, vividly coloured birds with curved bills and black eye stripes. They catch insects in
    flight and disarm bees by wiping them against a perch. All dig nesting tunnels in sand or earth,
    some in large colonies.

- name: Musophagidae
  commonName: Turacos and go-away-birds
  notes: >-
    A purely African family of crested, long-tailed fruit-eaters, known locally as louries. They run
    along branches more ably than they fly. The forest species owe their red and green to
    copper-based pigments that are almost unique among birds.

- name: Numididae
  commonName: Guineafowl
  notes: >-
    Spotted, round-bodied African gamebirds with largely naked heads, topped by a casque or a tuft.
    They spend the day on foot in flocks and roost in trees. Their rattling alarms often betray a
    hunting cat or eagle.

- name: Otididae
  commonName: Bustards and korhaans
  notes: >-
    Long-legged walkers of open country, with camouflaged backs and only three toes, so they never
    perch in trees. Males court with spectacular postures or flights and, in the park's species,
    leave all care of the young to the females.

- name: Pandionidae
  commonName: Ospreys
  notes: >-
    Fishing raptors distinct enough to be placed in a family of their own, and found almost
    worldwide. Spiny soles, a reversible outer toe and nostrils that close under water equip them
    for plunging after slippery prey.

- name: Pelecanidae
  commonName: Pelicans
  notes: >-
    Huge waterbirds with all four toes webbed and an elastic pouch beneath the bill, used as a scoop
    rather than for storage. Clumsy on land, they are masterly soarers and cover great distances
    between feeding waters.

- name: Phalacrocoracidae
  commonName: Cormorants
  notes: >-
    Dark diving birds that chase fish under water, driven by their webbed feet, and grip them with a
    hook-tipped bill. Their partly wettable feathers reduce buoyancy, and they are often seen
    perched with wings spread to dry.

- name: Phasianidae
  commonName: Francolins, spurfowl and quails
  notes: >-
    Ground-living relatives of the chicken that scratch for food and prefer running to flying.
    Spurfowl are larger, with harsh voices; francolins are smaller and, apart from the Crested
    Francolin, more musical. Chicks leave the nest at once and can flutter while still tiny.

- name: Phoenicopteridae
  commonName: Flamingos
  notes: >-
    Very long-legged, long-necked filter feeders that pump water through fine plates in the bill.
    Their pink comes from pigments in their food. They favour salty lakes and pans, and only pass
    through the Lowveld by chance.

- name: Phoeniculidae
  commonName: Wood hoopoes and scimitarbills
  notes: >-
    Glossy, dark, long-tailed birds found only in Africa. They climb acrobatically over trunks and
    branches, probing crevices with curved bills, and nest in natural tree cavities or the old holes
    of barbets and woodpeckers.

- name: Picidae
  commonName: Woodpeckers
  notes: >-
    Climbers that brace themselves on stiff tail feathers, chisel into wood and extract insects with
    a long, barbed tongue. Kruger's four species are best separated by their underparts, which are
    streaked, spotted or barred, and by head pattern.

- name: Podicipedidae
  commonName: Grebes
  notes: >-
    Diving birds with lobed toes and legs set so far back that they can barely walk. They build
    floating nests, swallow their own feathers, and usually escape danger by slipping under water
    instead of taking flight.

- name: Psittacidae
  commonName: African and American parrots
  notes: >-
    Intelligent, long-lived birds that crack seeds with a powerful hooked bill and also use it as a
    third limb for climbing. Pairs form lasting bonds and nest in tree holes. Many species are
    threatened by the pet trade.

- name: Pteroclidae
  commonName: Sandgrouse
  notes: >-
    Pigeon-shaped, beautifully camouflaged birds of dry ground. A diet of hard seeds obliges them to
    fly to water regularly, at fixed times of day, and males carry water to their chicks in
    specially absorbent belly feathers.

- name: Rallidae
  commonName: Crakes, moorhens and coots
  notes: >-
    Marsh birds with long toes, short tails and narrow bodies for slipping between stems. Many are
    more often heard than seen. Although they look feeble in flight, they travel far at night to
    find newly flooded ground.

- name: Recurvirostridae
  commonName: Stilts and avocets
  notes: >-
    Elegant black and white waders with very long legs and fine bills, straight in stilts and
    upturned in avocets. They feed in open shallows and move nomadically from one wetland to another
    as water levels rise and fall.

- name: Rostratulidae
  commonName: Painted-snipes
  notes: >-
    A tiny family of secretive marsh waders, closer to the jacanas than to true snipes. They have
    large eyes for feeding in dim light. In the African species the female is the more colourful sex
    and takes the lead in courtship.

- name: Sagittariidae
  commonName: Secretarybird
  notes: >-
    A family with a single living species, found only in Africa south of the Sahara. It is a bird of
    prey built for walking, with long, scaled legs and short toes, and appears on South Africa's
    coat of arms.

- name: Scolopacidae
  commonName: Sandpipers and allies
  notes: >-
    Waders, nearly all of which breed in the far north and spend the southern summer here in plain
    grey and brown plumage. Many find food by touch with sensitive bill tips. Bill shape, leg colour
    and call are the best guides to identity.

- name: Scopidae
  commonName: Hamerkop
  notes: >-
    This family contains one species, living in Africa, Madagascar and south-western Arabia.
    Although it looks like a small heron or stork, its nearest relatives are the Shoebill and the
    pelicans. It features widely in African folklore.

- name: Strigidae
  commonName: Typical owls
  notes: >-
    Round-headed hunters with forward-facing eyes, acute hearing and soft feathers that muffle their
    flight. Kruger's species range from owlets smaller than a dove to eagle-owls. A mob of scolding
    small birds often reveals one at its daytime roost.

- name: Struthionidae
  commonName: Ostriches
  notes: >-
    Flightless African giants, and the only birds with just two toes on each foot. They are the
    fastest runners on two legs and lay the largest eggs of any living bird, using their wings for
    balance, shade and display.

- name: Threskiornithidae
  commonName: Ibises and spoonbills
  notes: >-
    Medium to large wading birds that feed by touch, ibises by probing with a downcurved bill and
    spoonbills by sweeping a flattened one through water. They fly with their necks extended, often
    in lines, and mostly roost in groups.

- name: Turnicidae
  commonName: Buttonquails
  notes: >-
    Tiny ground birds that resemble quails but are related to the waders and have no hind toe.
    Females are larger and brighter, call to attract mates, and leave the males to hatch and rear
    the young.

- name: Tytonidae
  commonName: Barn owls
  notes: >-
    Pale, long-legged owls with dark eyes and a heart-shaped facial disc that funnels sound to
    unevenly placed ears. They screech and hiss instead of hooting, and their pellets give an
    accurate record of the small mammals living nearby.

- name: Upupidae
  commonName: Hoopoes
  notes: >-
    Cinnamon, black and white birds of Africa and Eurasia, with a fan-like crest and a name that
    imitates their call. Strong head muscles let them open the long bill while it is pushed into the
    soil.
