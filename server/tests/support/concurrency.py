from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def send_concurrently(requests):
    barrier = Barrier(len(requests))

    def send_request(request):
        barrier.wait()
        return request()

    with ThreadPoolExecutor(len(requests)) as executor:
        return list(executor.map(send_request, requests))
